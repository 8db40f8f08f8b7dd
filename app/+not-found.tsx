export { NotFoundScreen as default } from '@/features/navigation/NotFoundScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
