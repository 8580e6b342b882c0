export { DayMapScreen as default } from '../../../../src/features/plan/screens/DayMapScreen';
