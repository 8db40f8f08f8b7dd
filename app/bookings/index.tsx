export { MyBookingsScreen as default } from '@/features/myBookings/MyBookingsScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
