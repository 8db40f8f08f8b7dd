export { BookingDetailScreen as default } from '@/features/bookingDetail/BookingDetailScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
