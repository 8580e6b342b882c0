export { UnsyncedScreen as default } from '../../../src/features/unsynced/screens/UnsyncedScreen';
