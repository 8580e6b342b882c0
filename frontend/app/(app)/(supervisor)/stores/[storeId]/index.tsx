export { StoreScreen as default } from '../../../../../src/features/stores/screens/StoreScreen';
