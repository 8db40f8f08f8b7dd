export { ActivityScreen as default } from '@/features/activities/ActivityScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
