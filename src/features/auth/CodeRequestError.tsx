import { isAxiosError } from 'axios';
import type { ReactElement } from 'react';

import { ErrorNotice, Notice } from '@/components/Notice';
import { t } from '@/i18n';
import { formatDuration, SECOND_MS } from '@/utils/time';

/** The part of a mutation that the code forms show. */
export interface RequestState {
  error: Error | null;
  isPending: boolean;
  reset: () => void;
}

/** Says why no code was sent and, after a rate limit, how long to wait. */
export function CodeRequestError({ error }: Pick<RequestState, 'error'>): ReactElement {
  const retryAfterSeconds = isAxiosError(error) && Number(error.response?.headers['retry-after']);
  if (!retryAfterSeconds) return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="error"
      icon="time-outline"
      title={t('auth.tooManyCodes', { duration: formatDuration(retryAfterSeconds * SECOND_MS) })}
    />
  );
}
