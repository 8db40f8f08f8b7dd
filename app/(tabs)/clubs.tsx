export { ClubsScreen as default } from '@/features/clubs/list/ClubsScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
