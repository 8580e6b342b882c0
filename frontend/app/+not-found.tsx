export { NotFoundScreen as default } from '../src/features/errors/screens/NotFoundScreen';
