export { ActivityPaymentScreen as default } from '@/features/activities/ActivityPaymentScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
