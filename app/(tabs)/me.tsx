export { MeScreen as default } from '@/features/stats/MeScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
