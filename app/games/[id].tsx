export { GameScreen as default } from '@/features/games/GameScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
