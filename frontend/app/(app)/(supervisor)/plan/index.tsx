export { PlanScreen as default } from '../../../../src/features/plan/screens/PlanScreen';
