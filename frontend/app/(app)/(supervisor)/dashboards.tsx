export { DashboardsScreen as default } from '../../../src/features/dashboards/screens/DashboardsScreen';
