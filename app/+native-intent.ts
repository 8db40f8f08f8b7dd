export { redirectSystemPath } from '@/features/payment/returnLink';
