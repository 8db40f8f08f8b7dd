import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { Row } from '@/components/Layout';
import { QuickAction } from '@/components/QuickAction';
import type { OpenStep } from '@/features/bookingChanges/steps';
import { isUpcoming } from '@/features/bookings/status';
import { CalendarAction } from '@/features/calendar/CalendarAction';
import { ChatAction } from '@/features/chat/ChatAction';
import { RemindAction } from '@/features/notifications/RemindAction';
import { useServerTime } from '@/hooks/useServerTime';
import { getLocalized, t } from '@/i18n';
import type { CalendarEvent } from '@/services/interfaces';
import { formatClubAddress } from '@/utils/address';
import { getEndTime } from '@/utils/time';

interface BookingActionsProps {
  booking: Booking;
  onOpenStep: OpenStep;
}

function buildCalendarEvent({ club, court, slot }: Booking): CalendarEvent {
  return {
    title: t('bookingDetail.calendarTitle', {
      club: getLocalized(club, 'name'),
      court: getLocalized(court, 'name'),
    }),
    location: formatClubAddress(club),
    start: new Date(slot.start),
    end: new Date(getEndTime(slot)),
  };
}

export function BookingActions({ booking, onOpenStep }: BookingActionsProps): ReactElement {
  const now = useServerTime();
  return (
    <Row>
      <ChatAction bookingId={booking.id} />
      <RemindAction booking={booking} />
      {isUpcoming(booking, now) && <CalendarAction event={buildCalendarEvent(booking)} />}
      <QuickAction
        icon="people"
        label={t('bookingChanges.players.title')}
        onPress={() => onOpenStep({ type: 'players' })}
      />
    </Row>
  );
}
