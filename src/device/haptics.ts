import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/interfaces';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playFeedback(kind) {
    void (kind === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]));
  },
};
