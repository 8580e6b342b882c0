export { CreditScreen as default } from '../../../src/features/credit/screens/CreditScreen';
