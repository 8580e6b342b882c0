export { AddManyScreen as default } from '../../../../src/features/plan/screens/AddManyScreen';
