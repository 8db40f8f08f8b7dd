export { BookingSetupScreen as default } from '@/features/bookingSetup/BookingSetupScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
