import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { DAY_MS, formatDuration, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

/** Returns "09:58", "23:57:12", or "3 days" from two days up. */
function formatCountdown(remainingMs: number): string {
  if (remainingMs >= 2 * DAY_MS) return formatDuration(remainingMs);
  const hours = Math.floor(remainingMs / HOUR_MS);
  const minutes = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS);
  const seconds = Math.floor((remainingMs % MINUTE_MS) / SECOND_MS);
  const parts = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function Countdown({ deadline }: { deadline: string }): ReactElement {
  const remainingMs = Math.max(Date.parse(deadline) - useServerTime(SECOND_MS), 0);
  return (
    <Text
      role="timer"
      aria-label={t('bookingDetail.timeLeft', { duration: formatDuration(remainingMs) })}
      variant="subheading"
      color="warningText"
      isCompact
      style={styles.digits}
    >
      {formatCountdown(remainingMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
