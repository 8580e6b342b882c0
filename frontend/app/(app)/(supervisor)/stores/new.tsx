export { AddStoreScreen as default } from '../../../../src/features/stores/screens/AddStoreScreen';
