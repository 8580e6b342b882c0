export { RootErrorBoundary as ErrorBoundary } from '../src/bootstrap/layouts/RootErrorBoundary';
export { RootLayout as default } from '../src/bootstrap/layouts/RootLayout';
