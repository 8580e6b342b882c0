export { InsightScreen as default } from '../../../../../src/features/insights/screens/InsightScreen';
