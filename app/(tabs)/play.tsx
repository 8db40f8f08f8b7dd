export { PlayScreen as default } from '@/features/games/PlayScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
