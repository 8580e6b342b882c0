export { DistributorTargetScreen as default } from '../../../../src/features/targets/screens/DistributorTargetScreen';
