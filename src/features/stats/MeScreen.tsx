import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Profile } from '@/api/generated';
import { getStatsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useHomeCity, useProfile } from '@/hooks/useProfile';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getLocalized, t } from '@/i18n';
import { formatFullName, joinDetails } from '@/utils/text';

import { StatsSections, StatsSkeleton } from './StatsSections';

const MENU_ITEMS = [
  { route: 'bookings', icon: 'calendar-outline' },
  { route: 'results', icon: 'trophy-outline' },
  { route: 'moves', icon: 'videocam-outline' },
  { route: 'payments', icon: 'card-outline' },
  { route: 'alerts', icon: 'alarm-outline' },
  { route: 'settings', icon: 'settings-outline' },
] as const;

function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const city = useHomeCity();
  return (
    <Row gap="md">
      <Avatar name={profile.displayName} size={54} />
      <Column isFlexible>
        <Text role="heading" variant="title" numberOfLines={2}>
          {formatFullName(profile)}
        </Text>
        <Text variant="detail" color="textMuted">
          {joinDetails(
            city && getLocalized(city, 'name'),
            t(`common.side.${profile.side}`),
            t(`common.style.${profile.style}`),
          )}
        </Text>
      </Column>
      <Button
        isSmall
        variant="secondary"
        label={t('common.edit')}
        aria-label={t('stats.editProfile')}
        onPress={() => router.push('/profile')}
      />
    </Row>
  );
}

export function MeScreen(): ReactElement {
  const profileQuery = useProfile();
  const statsQuery = useScreenQuery(getStatsOptions());
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('stats.menu.settings')}
      onPress={() => router.push('/settings')}
    />
  );
  return (
    <Screen
      header={
        <Header title={t('common.tabs.me')} start={settingsButton} end={<NotificationBell />} />
      }
      updatedAt={statsQuery.dataUpdatedAt}
    >
      <ScrollContent onRefresh={() => Promise.all([statsQuery.refetch(), profileQuery.refetch()])}>
        {profileQuery.data && <ProfileSummary profile={profileQuery.data} />}
        <QueryState query={statsQuery} skeleton={<StatsSkeleton />}>
          {(stats) => <StatsSections stats={stats} />}
        </QueryState>
        <ListCard>
          {MENU_ITEMS.map(({ route, icon }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`stats.menu.${route}`)}
              onPress={() => router.push(`/${route}`)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
