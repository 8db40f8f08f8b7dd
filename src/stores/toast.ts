import { getErrorMessage } from '@/api/errors';

import { createAccountStore } from './createAccountStore';

interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export const useToastStore = createAccountStore<{ toast: Toast | null }>({ toast: null });

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
