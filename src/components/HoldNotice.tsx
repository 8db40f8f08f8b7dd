import type { ReactElement } from 'react';

import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { formatDuration } from '@/utils/time';

import { Notice } from './Notice';

const COUNTDOWN_INTERVAL_MS = 5000;

/** Counts down to the release of a seat that is held for the user's payment. */
export function HoldNotice({ holdUntil }: { holdUntil: string }): ReactElement {
  const now = useServerTime(COUNTDOWN_INTERVAL_MS);
  return (
    <Notice
      icon="hourglass-outline"
      title={t('payment.claim.title', { duration: formatDuration(Date.parse(holdUntil) - now) })}
      message={t('payment.claim.message')}
    />
  );
}
