export { RouteScreen as default } from '../../../../src/features/routes/screens/RouteScreen';
