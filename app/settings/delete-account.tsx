export { DeleteAccountScreen as default } from '@/features/settings/DeleteAccountScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
