export { InvitationScreen as default } from '@/features/invitation/InvitationScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
