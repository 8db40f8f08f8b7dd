export { RootLayout as default } from '@/features/navigation/RootLayout';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';

// A screen that a link opens gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
