export { SavedCardsScreen as default } from '@/features/paymentHistory/SavedCardsScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
