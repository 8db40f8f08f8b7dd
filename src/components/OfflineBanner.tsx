import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Colors, Spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { useServerClockStore } from '@/stores/serverClock';
import { formatDate, formatTime, getLocalDate } from '@/utils/time';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

function formatCacheTime(time: number): string {
  return getLocalDate(time) === getLocalDate() ? formatTime(time) : formatDate(time, 'dayMonth');
}

export function OfflineBanner({ updatedAt }: { updatedAt?: number }): ReactElement | null {
  const isOnline = useIsOnline();
  const clockOffsetMs = useServerClockStore((state) => state.offsetMs);
  if (isOnline) return null;
  return (
    <Row accessible role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="textInverse" />
      <Column isFlexible>
        <Text variant="label" color="textInverse">
          {t('common.offline')}
        </Text>
      </Column>
      {updatedAt ? (
        <Text variant="caption" color="textInverse">
          {t('common.updatedAt', { time: formatCacheTime(updatedAt + clockOffsetMs) })}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: Spacing.lg,
    paddingVertical: 10,
    backgroundColor: Colors.bannerFill,
  },
});
