export { ProfileEditScreen as default } from '@/features/profile/ProfileEditScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
