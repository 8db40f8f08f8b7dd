import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Invitation, Share } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { type CourtSeat, CourtSeats } from '@/components/CourtSeats';
import { Row } from '@/components/Layout';
import { Hint, Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { RefundTerms } from '@/features/bookings/RefundTerms';
import { buildCourtSeat } from '@/features/bookings/shares';
import { SlotSummaryCard } from '@/features/bookings/SlotSummaryCard';
import { isUpcoming } from '@/features/bookings/status';
import { ScheduleConflictNotice } from '@/features/myBookings/ScheduleConflictNotice';
import { useProfile } from '@/hooks/useProfile';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatFirstName } from '@/utils/text';
import { formatDeadline } from '@/utils/time';

const OUTCOME_STYLES = {
  own: { tone: 'success', icon: 'link' },
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  full: { tone: 'warning', icon: 'people' },
  cancelled: { tone: 'error', icon: 'close-circle-outline' },
  expired: { tone: 'neutral', icon: 'hourglass-outline' },
  started: { tone: 'neutral', icon: 'time-outline' },
} as const;

type Outcome = keyof typeof OUTCOME_STYLES;

/** Returns why the invitation cannot be answered, or null if it can. */
function findOutcome({ status, booking }: Invitation, userId: string): Outcome | null {
  if (booking.state === 'cancelled' || booking.state === 'expired') return booking.state;
  if (status === 'available') return null;
  if (status === 'closed') return booking.state === 'pending' ? 'expired' : 'started';
  return booking.organiserId === userId ? 'own' : status;
}

export function InvitationDetails({ invitation }: { invitation: Invitation }): ReactElement {
  const userId = useUserId();
  const now = useServerTime();
  const { data: profile } = useProfile();
  const { booking, shareId } = invitation;
  const organiser = booking.shares[0]?.player ?? { displayName: '' };
  const outcome = findOutcome(invitation, userId);

  function buildSeat(share: Share): CourtSeat {
    if (outcome || share.id !== shareId) return buildCourtSeat(share, userId);
    return {
      title: t('common.you'),
      avatarName: profile?.displayName ?? '',
      amountAgorot: share.amountAgorot,
      status: t('invitation.yourShare'),
      isOwn: true,
    };
  }

  return (
    <>
      <Row gap="md" style={styles.heading}>
        <Avatar name={organiser.displayName} size={48} />
        <Text role="heading" variant="title">
          {booking.organiserId === userId
            ? t('invitation.ownTitle')
            : t('invitation.title', { name: formatFirstName(organiser) })}
        </Text>
      </Row>
      {outcome && (
        <Notice
          {...OUTCOME_STYLES[outcome]}
          title={t(`invitation.outcome.${outcome}.title`)}
          message={t(`invitation.outcome.${outcome}.message`)}
        />
      )}
      <SlotSummaryCard terms={booking} />
      {!outcome && <ScheduleConflictNotice period={booking.slot} bookingId={booking.id} />}
      <CourtSeats seats={booking.shares.map(buildSeat)} />
      {!outcome && (
        <>
          {booking.state === 'pending' ? (
            <Hint
              icon="hourglass-outline"
              message={t('invitation.payBy', { deadline: formatDeadline(booking.holdUntil) })}
            />
          ) : (
            <Hint icon="shield-checkmark-outline" message={t('invitation.courtSecured')} />
          )}
          {isUpcoming(booking, now) && <RefundTerms booking={booking} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The photo header's rounded edge already provides the top padding.
  heading: { marginTop: -Spacing.sm },
});
