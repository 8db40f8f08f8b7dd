export { BookingScoreScreen as default } from '@/features/results/entry/BookingScoreScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
