import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ActivityDetail } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { CancellationPolicy } from '@/features/bookings/CancellationPolicy';
import { getLocalized, t } from '@/i18n';
import { formatClubAddress } from '@/utils/address';
import { formatDate, formatDeadline } from '@/utils/time';

import { ActivityActions } from './ActivityActions';
import { formatActivityHours } from './formatting';
import { useActivityStatus, useIsRegistrationOpen } from './status';

export function AboutSection({ activity }: { activity: ActivityDetail }): ReactElement {
  const { club, registration, type } = activity;
  const status = useActivityStatus(activity);
  const isRegistrationOpen = useIsRegistrationOpen(activity);
  const description = getLocalized(activity, 'description');
  return (
    <>
      {registration && (status === 'registered' || status === 'pending') && (
        <ActivityActions activity={activity} registration={registration} />
      )}
      {description ? <Text color="textSecondary">{description}</Text> : null}
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={formatDate(activity.start, 'long')}
          subtitle={formatActivityHours(activity)}
        />
        <ListRow
          icon="location-outline"
          title={getLocalized(club, 'name')}
          subtitle={formatClubAddress(club)}
          onPress={() => router.push(`/clubs/${club.id}`)}
        />
        <ListRow
          icon={type === 'tournament' ? 'trophy-outline' : 'school-outline'}
          title={t(`activities.format.${type}.name`)}
          subtitle={t(`activities.format.${type}.explanation`, { capacity: activity.capacity })}
        />
        {type === 'tournament' && isRegistrationOpen && (
          <ListRow
            icon="hourglass-outline"
            title={t('activities.deadline', {
              deadline: formatDeadline(activity.registrationDeadline),
            })}
            subtitle={t('activities.deadlineHint')}
          />
        )}
      </ListCard>
      {isRegistrationOpen && activity.feeAgorot > 0 && <CancellationPolicy terms={activity} />}
    </>
  );
}
