import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { Activity, ActivityDetail, Registration } from '@/api/generated';
import { Row } from '@/components/Layout';
import { QuickAction } from '@/components/QuickAction';
import { CalendarAction } from '@/features/calendar/CalendarAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getLocalized, t } from '@/i18n';
import { formatClubAddress } from '@/utils/address';
import type { CalendarEvent } from '@/services/interfaces';

import { CancelRegistrationSheet } from './CancelRegistrationSheet';
import { useIsRegistrationOpen } from './status';
import { useShareActivity } from './useShareActivity';

function buildCalendarEvent(activity: Activity): CalendarEvent {
  return {
    title: getLocalized(activity, 'title'),
    location: `${getLocalized(activity.club, 'name')}, ${formatClubAddress(activity.club)}`,
    start: new Date(activity.start),
    end: new Date(activity.end),
  };
}

interface ActivityActionsProps {
  activity: ActivityDetail;
  registration: Registration;
}

/** What a player with a seat can do. */
export function ActivityActions({ activity, registration }: ActivityActionsProps): ReactElement {
  const [isCancelling, setIsCancelling] = useState(false);
  const isOnline = useIsOnline();
  const isRegistrationOpen = useIsRegistrationOpen(activity);
  const shareActivity = useShareActivity(activity);
  return (
    <Row>
      <CalendarAction event={buildCalendarEvent(activity)} />
      {isRegistrationOpen && (
        <QuickAction icon="person-add" label={t('activities.invite')} onPress={shareActivity} />
      )}
      {registration.state === 'paid' && registration.feeAgorot > 0 && (
        <QuickAction
          icon="receipt"
          label={t('activities.payments')}
          onPress={() => router.push('/payments')}
        />
      )}
      {isRegistrationOpen && (
        <QuickAction
          icon="close-circle"
          label={t('common.cancel')}
          aria-label={t('activities.cancel.action')}
          isDisabled={!isOnline}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <CancelRegistrationSheet
          activity={activity}
          registration={registration}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Row>
  );
}
