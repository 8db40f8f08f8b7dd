import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { ActivityDetail } from '@/api/generated';
import { getBracketQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { FooterBar } from '@/components/FooterBar';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { Radius } from '@/constants/theme';
import { BracketSection } from '@/features/tournaments/BracketSection';
import { NextMatchFooter } from '@/features/tournaments/NextMatchFooter';
import { PairsSection } from '@/features/tournaments/PairsSection';
import { PartnerCard } from '@/features/tournaments/PartnerCard';
import { t } from '@/i18n';

import { AboutSection } from './AboutSection';
import { ActivityHero } from './ActivityHero';
import { LevelMismatchText } from './LevelMismatchText';
import { hasRegisterButton, RegisterButton } from './RegisterButton';
import { RegistrationNotice } from './RegistrationNotice';
import { RosterSection } from './RosterSection';
import { useActivityStatus, useIsRegistrationOpen } from './status';
import { useActivity } from './useActivity';
import { useShareActivity } from './useShareActivity';

const SECTIONS_BY_TYPE = {
  class: ['about', 'players'],
  tournament: ['about', 'players', 'bracket'],
} as const;

type Section = (typeof SECTIONS_BY_TYPE.tournament)[number];

function ActivitySections({ activity }: { activity: ActivityDetail }): ReactElement {
  const isDrawn = activity.state === 'drawn';
  const [chosenSection, setChosenSection] = useState<Section>();
  const section = chosenSection ?? (isDrawn ? 'bracket' : 'about');
  const PlayersSection = isDrawn ? PairsSection : RosterSection;
  return (
    <>
      <SegmentedControl
        options={SECTIONS_BY_TYPE[activity.type].map((value) => ({
          value,
          label: t(`activities.sections.${value}`),
        }))}
        value={section}
        onChange={setChosenSection}
      />
      {section === 'about' && <AboutSection activity={activity} />}
      {section === 'players' && <PlayersSection activity={activity} />}
      {section === 'bracket' && <BracketSection activity={activity} />}
    </>
  );
}

interface ActivityContentProps {
  activity: ActivityDetail;
  onRefresh: () => Promise<unknown>;
}

function ActivityContent({ activity, onRefresh }: ActivityContentProps): ReactElement {
  const status = useActivityStatus(activity);
  const isRegistrationOpen = useIsRegistrationOpen(activity);
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <ActivityHero activity={activity} />
        <RegistrationNotice activity={activity} />
        {activity.type === 'tournament' && isRegistrationOpen && (
          <PartnerCard activity={activity} />
        )}
        {status === 'cancelled' ? (
          <AboutSection activity={activity} />
        ) : (
          <ActivitySections activity={activity} />
        )}
      </ScrollContent>
      {hasRegisterButton(status) && (
        <FooterBar>
          <RegisterButton activity={activity} />
          <LevelMismatchText activity={activity} isCentered />
        </FooterBar>
      )}
      {activity.state === 'drawn' && <NextMatchFooter activity={activity} />}
    </>
  );
}

function ShareButton({ activity }: { activity: ActivityDetail }): ReactElement {
  const shareActivity = useShareActivity(activity);
  return <IconButton icon="share-outline" label={t('common.share')} onPress={shareActivity} />;
}

export function ActivityScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const query = useActivity(id);

  function refreshActivity(): Promise<unknown> {
    void queryClient.invalidateQueries({ queryKey: getBracketQueryKey({ path: { id } }) });
    return query.refetch();
  }

  const header = (
    <Header
      title={t(query.data ? `activities.type.${query.data.type}` : 'activities.title')}
      end={query.data && <ShareButton activity={query.data} />}
    />
  );
  const skeleton = (
    <>
      <Skeleton height={150} radius={Radius.lg} />
      <Skeleton height={42} />
      <ListSkeleton rowCount={3} />
    </>
  );
  return (
    <Screen header={header} updatedAt={query.dataUpdatedAt}>
      <QueryState query={query} skeleton={skeleton}>
        {(activity) => <ActivityContent activity={activity} onRefresh={refreshActivity} />}
      </QueryState>
    </Screen>
  );
}
