export { RetailerScreen as default } from '../../../../src/features/dashboards/screens/RetailerScreen';
