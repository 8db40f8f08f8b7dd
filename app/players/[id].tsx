export { PlayerScreen as default } from '@/features/partners/PlayerScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
