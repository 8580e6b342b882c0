export { NewInsightScreen as default } from '../../../../src/features/insights/screens/NewInsightScreen';
