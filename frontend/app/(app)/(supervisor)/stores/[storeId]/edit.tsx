export { EditStoreScreen as default } from '../../../../../src/features/stores/screens/EditStoreScreen';
