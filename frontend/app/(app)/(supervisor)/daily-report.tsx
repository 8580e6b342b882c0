export { DailyReportScreen as default } from '../../../src/features/daily-report/screens/DailyReportScreen';
