export { RoutesScreen as default } from '../../../../src/features/routes/screens/RoutesScreen';
