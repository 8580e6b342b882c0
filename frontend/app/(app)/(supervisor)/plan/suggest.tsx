export { SuggestScreen as default } from '../../../../src/features/plan/screens/SuggestScreen';
