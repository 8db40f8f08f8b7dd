export { ClubDetailScreen as default } from '@/features/clubs/detail/ClubDetailScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
