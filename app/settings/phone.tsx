export { PhoneScreen as default } from '@/features/settings/PhoneScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
