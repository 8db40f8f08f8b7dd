export { SharedLinkScreen as default } from '@/features/invitation/SharedLinkScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
