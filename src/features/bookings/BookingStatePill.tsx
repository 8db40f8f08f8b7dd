import type { ReactElement } from 'react';

import type { BookingState } from '@/api/generated';
import { type PillTone, StatusPill } from '@/components/StatusPill';
import { t } from '@/i18n';

const TONES: Record<BookingState, PillTone> = {
  pending: 'warning',
  confirmed: 'success',
  cancelled: 'error',
  expired: 'neutral',
  played: 'neutral',
};

export function BookingStatePill({ state }: { state: BookingState }): ReactElement {
  return <StatusPill tone={TONES[state]} label={t(`common.bookingState.${state}`)} />;
}
