export { SignedInLayout as default } from '../../src/bootstrap/layouts/SignedInLayout';
