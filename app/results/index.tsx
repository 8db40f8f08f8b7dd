export { ResultsScreen as default } from '@/features/results/ResultsScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
