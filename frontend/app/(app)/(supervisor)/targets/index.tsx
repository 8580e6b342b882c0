export { TargetsScreen as default } from '../../../../src/features/targets/screens/TargetsScreen';
