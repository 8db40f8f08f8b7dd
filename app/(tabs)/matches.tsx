export { MatchesScreen as default } from '@/features/partners/MatchesScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
