import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  listPartnersInfiniteOptions,
  listSavedPartnersInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ItemList } from '@/components/ItemList';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen, Toolbar } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useProfile } from '@/hooks/useProfile';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';

import { PartnerCard, PartnerListSkeleton } from './PartnerCard';

const SECTIONS = ['suggested', 'saved'] as const;

function editAvailability(): void {
  router.push('/profile?section=availability');
}

function AvailabilityPrompt(): ReactElement {
  return (
    <Notice
      tone="success"
      icon="time-outline"
      title={t('partners.noAvailabilityTitle')}
      message={t('partners.noAvailabilityMessage')}
      trailing={<Button label={t('partners.addTimes')} isSmall onPress={editAvailability} />}
    />
  );
}

export function MatchesScreen(): ReactElement {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('suggested');
  const isSuggested = section === 'suggested';
  const query = useScreenInfiniteQuery({
    ...(isSuggested ? listPartnersInfiniteOptions() : listSavedPartnersInfiniteOptions()),
    ...CURSOR_PAGINATION,
  });
  // A player whose score drops between two requests can be on both pages.
  const loadedPartners = query.data ? flattenPages(query.data) : [];
  const partners = [...new Map(loadedPartners.map((item) => [item.userId, item])).values()];
  const hasNoAvailability = useProfile().data?.availability.length === 0;
  const isPromptShown = isSuggested && hasNoAvailability && partners.length > 0;
  const emptyState = isSuggested ? (
    <EmptyState
      icon="people"
      title={t('partners.emptyTitle')}
      message={t('partners.emptyMessage')}
      action={{ label: t('partners.editAvailability'), onPress: editAvailability }}
    />
  ) : (
    <EmptyState
      icon="bookmark"
      title={t('partners.noSavedTitle')}
      message={t('partners.noSavedMessage')}
      action={{ label: t('partners.showSuggested'), onPress: () => setSection('suggested') }}
    />
  );
  return (
    <Screen
      header={<Header title={t('common.tabs.matches')} start={null} end={<NotificationBell />} />}
      updatedAt={query.dataUpdatedAt}
    >
      <Toolbar>
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`partners.section.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </Toolbar>
      <QueryState query={query} skeleton={<PartnerListSkeleton />}>
        {() => (
          <ItemList
            key={section}
            query={query}
            data={partners}
            keyExtractor={(partner) => partner.userId}
            renderItem={({ item }) => <PartnerCard partner={item} />}
            ListHeaderComponent={isPromptShown ? <AvailabilityPrompt /> : null}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryState>
    </Screen>
  );
}
