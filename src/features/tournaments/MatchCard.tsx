import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bracket, BracketMatch } from '@/api/generated';
import { Divider, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Colors, Radius, Shadows } from '@/constants/theme';
import { formatScore } from '@/features/results/formatScore';
import { listTeamNames } from '@/features/results/teams';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { isolateLtr } from '@/utils/text';

import { findPair, findUserPair, isMatchOfPair } from './bracket';

export const MATCH_CARD_HEIGHT = 78;

interface MatchSide {
  label: string;
  gamesBySet: number[];
  isWinner: boolean;
  isEmphasized: boolean;
}

function buildSide(
  bracket: Bracket,
  match: BracketMatch,
  team: 'a' | 'b',
  userId: string,
): MatchSide {
  const pair = findPair(bracket, team === 'a' ? match.pairAId : match.pairBId);
  const placeholder = t(match.isBye ? 'tournaments.bye' : 'tournaments.undecided');
  const isWinner = pair?.id === match.winnerPairId;
  const isUserPair = pair !== undefined && pair === findUserPair(bracket, userId);
  return {
    label: pair
      ? listTeamNames(pair.players, userId).join(t('tournaments.nameSeparator'))
      : placeholder,
    gamesBySet: match.sets.map((set) => set[team]),
    isWinner,
    isEmphasized: match.winnerPairId ? isWinner : isUserPair,
  };
}

function describeMatch(match: BracketMatch, sideA: MatchSide, sideB: MatchSide): string {
  if (match.isBye) return t('tournaments.match.bye', { pair: sideA.label });
  if (!match.winnerPairId)
    return t('tournaments.match.unplayed', { first: sideA.label, second: sideB.label });
  const [winner, loser] = sideA.isWinner ? [sideA, sideB] : [sideB, sideA];
  const score = formatScore(match.sets, sideA.isWinner ? 'A' : 'B');
  return t('tournaments.match.played', { winner: winner.label, loser: loser.label, score });
}

function SideRow({ side }: { side: MatchSide }): ReactElement {
  const weight = side.isEmphasized ? 'semibold' : 'regular';
  return (
    <Row isFlexible gap="xs" justify="space-between" style={styles.side}>
      <Text
        variant="caption"
        weight={weight}
        color={side.isEmphasized ? 'text' : 'textMuted'}
        isCompact
      >
        {side.label}
      </Text>
      <Text
        variant="caption"
        weight={weight}
        color={side.isWinner ? 'primary' : 'textMuted'}
        isCompact
        style={styles.games}
      >
        {isolateLtr(side.gamesBySet.join('\u2002'))}
      </Text>
    </Row>
  );
}

interface MatchCardProps {
  bracket: Bracket;
  match: BracketMatch;
  hasStarted: boolean;
}

/** A match of the user's opens Score entry, or its result once it has one. */
export function MatchCard({ bracket, match, hasStarted }: MatchCardProps): ReactElement {
  const userId = useUserId();
  const sideA = buildSide(bracket, match, 'a', userId);
  const sideB = buildSide(bracket, match, 'b', userId);
  const isUserMatch = isMatchOfPair(match, findUserPair(bracket, userId));
  const cardProps = {
    'aria-label': describeMatch(match, sideA, sideB),
    style: [
      styles.card,
      isUserMatch && styles.userMatch,
      isUserMatch && !match.winnerPairId && styles.nextUserMatch,
    ],
    children: (
      <>
        <SideRow side={sideA} />
        <Divider />
        <SideRow side={sideB} />
      </>
    ),
  };
  if (isUserMatch && hasStarted && match.pairAId && match.pairBId) {
    return (
      <Touchable
        {...cardProps}
        onPress={() => router.push(`/tournament-matches/${match.id}/score`)}
      />
    );
  }
  return <View accessible {...cardProps} />;
}

const styles = StyleSheet.create({
  card: {
    height: MATCH_CARD_HEIGHT,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.md,
    backgroundColor: Colors.background,
    boxShadow: Shadows.card,
  },
  userMatch: { borderColor: Colors.primary },
  nextUserMatch: { backgroundColor: Colors.tintSubtle },
  side: { paddingHorizontal: 10 },
  games: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
