export { StoresScreen as default } from '../../../../src/features/stores/screens/StoresScreen';
