export { ChatScreen as default } from '@/features/chat/ChatScreen';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';
