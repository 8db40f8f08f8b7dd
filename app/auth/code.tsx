export { CodeScreen as default } from '@/features/auth/CodeScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
