export { InboxScreen as default } from '@/features/notifications/InboxScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
