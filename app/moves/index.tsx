export { MyMovesScreen as default } from '@/features/clips/MyMovesScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
