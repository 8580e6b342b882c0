export { AppStack as default } from '../../../src/bootstrap/layouts/AppStack';
