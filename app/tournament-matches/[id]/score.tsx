export { MatchScoreScreen as default } from '@/features/results/entry/MatchScoreScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
