import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { PlayerProfile } from '@/api/generated';
import { getPlayerProfileOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Avatar } from '@/components/Avatar';
import { FooterBar } from '@/components/FooterBar';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Hint } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { Radius } from '@/constants/theme';
import { ModerationSheet } from '@/features/moderation/ModerationSheet';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatLevel } from '@/utils/levels';
import { navigateBack } from '@/utils/navigation';
import { formatFullName, joinDetails } from '@/utils/text';
import { formatDate } from '@/utils/time';

import { MatchBreakdown } from './MatchBreakdown';
import { PartnerActions } from './PartnerActions';

const AVATAR_SIZE = 80;

function PlayerSkeleton(): ReactElement {
  return (
    <>
      <Column align="center" gap="sm">
        <Skeleton height={AVATAR_SIZE} width={AVATAR_SIZE} radius={Radius.pill} />
        <Skeleton height={28} width="50%" />
      </Column>
      <Skeleton height={72} />
      <Skeleton height={24} width="40%" />
      <Skeleton height={184} />
    </>
  );
}

function PlayerDetails({ player, isOwn }: { player: PlayerProfile; isOwn: boolean }): ReactElement {
  const joinedMonth = formatDate(player.createdAt, 'monthYear');
  return (
    <>
      <Column align="center" gap="xs">
        <Avatar name={player.displayName} size={AVATAR_SIZE} />
        <Text role="heading" variant="title" isCentered>
          {formatFullName(player)}
        </Text>
        <Text variant="detail" color="textMuted" isCentered>
          {joinDetails(t(`common.side.${player.side}`), t(`common.style.${player.style}`))}
        </Text>
      </Column>
      <Row align="stretch">
        <StatTile value={formatLevel(player.level)} label={t('partners.profile.level')} />
        <StatTile value={player.gameCount} label={t('partners.profile.gameCount')} />
        {!isOwn && (
          <StatTile value={player.sharedGameCount} label={t('partners.profile.sharedGameCount')} />
        )}
      </Row>
      {player.match && <MatchBreakdown match={player.match} />}
      <Hint
        icon="calendar-outline"
        message={t('partners.profile.memberSince', { date: joinedMonth })}
      />
    </>
  );
}

export function PlayerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwn = id === useUserId();
  const [isModerationOpen, setIsModerationOpen] = useState(false);
  const query = useScreenQuery(getPlayerProfileOptions({ path: { id } }));
  const moderationButton = query.data && !isOwn && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('partners.profile.moderate')}
      onPress={() => setIsModerationOpen(true)}
    />
  );
  return (
    <Screen
      header={<Header title={t('partners.profile.title')} end={moderationButton} />}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryState query={query} skeleton={<PlayerSkeleton />}>
        {(player) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <PlayerDetails player={player} isOwn={isOwn} />
            </ScrollContent>
            {!isOwn && (
              <FooterBar>
                <PartnerActions player={player} match={player.match} />
              </FooterBar>
            )}
            {isModerationOpen && (
              <ModerationSheet
                player={player}
                onClose={() => setIsModerationOpen(false)}
                onBlocked={navigateBack}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
