export { BookingPaymentScreen as default } from '@/features/payment/BookingPaymentScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
