export { ProfileSetupScreen as default } from '@/features/profile/ProfileSetupScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
