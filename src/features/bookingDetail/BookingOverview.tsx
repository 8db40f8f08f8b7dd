import { type ReactElement, useState } from 'react';

import type { Booking } from '@/api/generated';
import { Column, Row } from '@/components/Layout';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { ChangeSheet } from '@/features/bookingChanges/ChangeSheet';
import type { ChangeStep } from '@/features/bookingChanges/steps';
import { BookingStatePill } from '@/features/bookings/BookingStatePill';
import { formatCourtSummary } from '@/features/bookings/formatCourtSummary';
import { BookingResultSection } from '@/features/results/BookingResultSection';
import { t } from '@/i18n';
import { formatDayTime } from '@/utils/time';

import { BookingActions } from './BookingActions';
import { BookingCourt } from './BookingCourt';
import { BookingFooter } from './BookingFooter';
import { BookingMenu } from './BookingMenu';
import { InvitationLinksSection } from './InvitationLinksSection';
import { PaidProgress } from './PaidProgress';
import { StateNotice } from './StateNotice';

function BookingHeading({ booking }: { booking: Booking }): ReactElement {
  return (
    <Column>
      <Row isWrapping gap="xs" justify="space-between">
        <Text role="heading" variant="title">
          {formatDayTime(booking.slot.start)}
        </Text>
        <BookingStatePill state={booking.state} />
      </Row>
      <Text variant="detail" color="textMuted">
        {formatCourtSummary(booking)}
      </Text>
    </Column>
  );
}

interface BookingOverviewProps {
  booking: Booking;
  onRefresh: () => Promise<unknown>;
}

export function BookingOverview({ booking, onRefresh }: BookingOverviewProps): ReactElement {
  const [step, setStep] = useState<ChangeStep | null>(null);
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <BookingHeading booking={booking} />
        <StateNotice booking={booking} />
        <InvitationLinksSection booking={booking} />
        <BookingResultSection booking={booking} />
        {booking.state === 'played' && <SectionHeader title={t('bookingChanges.players.title')} />}
        <BookingCourt booking={booking} onOpenStep={setStep} />
        <PaidProgress booking={booking} />
        <BookingActions booking={booking} onOpenStep={setStep} />
        <BookingMenu booking={booking} onOpenStep={setStep} />
      </ScrollContent>
      <BookingFooter booking={booking} />
      {step && (
        <ChangeSheet
          booking={booking}
          step={step}
          onOpenStep={setStep}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
