import { type ReactElement, useState } from 'react';

import type { Booking } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { Hint } from '@/components/Notice';
import { QuickAction } from '@/components/QuickAction';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';

import { ReminderRow } from './ReminderRow';

/** Renders nothing unless another player who can be reached still owes money. */
export function RemindAction({ booking }: { booking: Booking }): ReactElement | null {
  const userId = useUserId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dueShares = booking.shares.filter(
    (share) =>
      share.dueAgorot > 0 && share.userId !== userId && (share.userId ?? share.invitationUrl),
  );
  if (dueShares.length === 0 && !isSheetOpen) return null;
  return (
    <>
      <QuickAction
        icon="notifications"
        label={t('notifications.remind.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('notifications.remind.title')} onClose={() => setIsSheetOpen(false)}>
          {dueShares.length === 0 ? (
            <Hint icon="checkmark-circle-outline" message={t('errors.nothing_due')} />
          ) : (
            <>
              <ListCard>
                {dueShares.map((share) => (
                  <ReminderRow key={share.id} booking={booking} share={share} />
                ))}
              </ListCard>
              {dueShares.some((share) => share.userId) && (
                <Hint icon="time-outline" message={t('notifications.remind.hint')} />
              )}
              {dueShares.some((share) => !share.userId) && (
                <Hint icon="link-outline" message={t('notifications.remind.shareHint')} />
              )}
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
