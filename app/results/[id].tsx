export { ResultScreen as default } from '@/features/results/ResultScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
