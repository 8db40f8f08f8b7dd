export { BlockedPlayersScreen as default } from '@/features/moderation/BlockedPlayersScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
