import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Activity } from '@/api/generated';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { listTeamNames } from '@/features/results/teams';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { joinNames } from '@/utils/text';

import { findPair, findUserPair, isMatchOfPair, useBracket } from './bracket';

/** Leads to Score entry while the user has a match with known opponents and no score. */
export function NextMatchFooter({ activity }: { activity: Activity }): ReactElement | null {
  const userId = useUserId();
  const now = useServerTime();
  const { data: bracket } = useBracket(activity.id);
  if (!bracket) return null;
  const userPair = findUserPair(bracket, userId);
  const match = bracket.matches.find((item) => isMatchOfPair(item, userPair) && !item.winnerPairId);
  if (!match) return null;
  const opponents = findPair(
    bracket,
    match.pairAId === userPair?.id ? match.pairBId : match.pairAId,
  );
  if (!opponents) return null;
  return (
    <FooterBar
      caption={t('tournaments.nextMatch', {
        names: joinNames(listTeamNames(opponents.players, userId)),
      })}
    >
      <Button
        label={t('tournaments.enterScore')}
        requiresNetwork
        isDisabled={now < Date.parse(activity.start)}
        onPress={() => router.push(`/tournament-matches/${match.id}/score`)}
      />
    </FooterBar>
  );
}
