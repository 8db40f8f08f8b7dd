export { SlotAlertsScreen as default } from '@/features/slotAlerts/SlotAlertsScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
