export { ClipScreen as default } from '@/features/clips/ClipScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
