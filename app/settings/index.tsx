export { SettingsScreen as default } from '@/features/settings/SettingsScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
