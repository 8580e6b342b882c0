export { ChangePasswordScreen as default } from '../../src/features/auth/screens/ChangePasswordScreen';
