import { Share } from 'react-native';

import type { ShareSheet } from '@/services/interfaces';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
};
