export { EditInsightScreen as default } from '../../../../../src/features/insights/screens/EditInsightScreen';
