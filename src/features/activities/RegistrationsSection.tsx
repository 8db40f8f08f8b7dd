import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Activity, RegistrationScope } from '@/api/generated';
import { listRegisteredActivitiesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ScheduleRow } from '@/components/ScheduleRow';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusPill } from '@/components/StatusPill';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { getLocalized, t } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { formatTime } from '@/utils/time';

import { ActivityStatusPill } from './ActivityStatusPill';

export const REGISTRATION_PAGE_SIZE = 3;

function RegistrationRow({ activity }: { activity: Activity }): ReactElement {
  return (
    <ScheduleRow
      start={activity.start}
      title={getLocalized(activity, 'title')}
      subtitle={joinDetails(formatTime(activity.start), getLocalized(activity.club, 'name'))}
      pill={
        activity.registration?.state === 'cancelled' ? (
          <StatusPill tone="error" label={t('activities.status.cancelled')} />
        ) : (
          <ActivityStatusPill activity={activity} />
        )
      }
      onPress={() => router.push(`/activities/${activity.id}`)}
    />
  );
}

/** The user's classes and tournaments. Renders nothing while there are none to show. */
export function RegistrationsSection({ scope }: { scope: RegistrationScope }): ReactElement | null {
  const query = useScreenInfiniteQuery({
    ...listRegisteredActivitiesInfiniteOptions({ query: { scope, limit: REGISTRATION_PAGE_SIZE } }),
    ...CURSOR_PAGINATION,
  });
  const activities = query.data ? flattenPages(query.data) : [];
  if (activities.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={t('activities.title')} />
      <ListCard>
        {activities.map((activity) => (
          <RegistrationRow key={activity.id} activity={activity} />
        ))}
        {query.hasNextPage && (
          <Button
            variant="plain"
            label={t('activities.showMore')}
            requiresNetwork
            isLoading={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </ListCard>
    </Column>
  );
}
