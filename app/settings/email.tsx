export { EmailScreen as default } from '@/features/settings/EmailScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
