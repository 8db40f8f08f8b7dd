export { PaymentHistoryScreen as default } from '@/features/paymentHistory/PaymentHistoryScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
