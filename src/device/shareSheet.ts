import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/services/interfaces';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareVideo(url) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, 'reva-clip.mp4'), {
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' });
  },
};
