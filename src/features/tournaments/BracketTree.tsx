import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Bracket, BracketMatch } from '@/api/generated';
import { ScrollRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { Colors, MAX_LABEL_FONT_SCALE, Spacing } from '@/constants/theme';
import { useUserId } from '@/stores/session';
import { clampValue } from '@/utils/numbers';

import { countRounds, findUserPair, isMatchOfPair } from './bracket';
import { MATCH_CARD_HEIGHT, MatchCard } from './MatchCard';
import { getRoundName } from './rounds';

const MATCH_CARD_WIDTH = 154;
const FIRST_ROUND_CELL_HEIGHT = MATCH_CARD_HEIGHT + Spacing.md;
const CONNECTOR_WIDTH = Spacing.md;
const CONNECTOR_RADIUS = Spacing.sm;

interface ConnectorProps {
  match: BracketMatch;
  isOnUserPath: boolean;
}

/** Runs from a match to the edge of its cell, where the line from the neighbouring match meets it. */
function OutgoingConnector({ match, isOnUserPath }: ConnectorProps): ReactElement {
  const direction = match.matchIndex % 2 === 0 ? styles.downward : styles.upward;
  return <View style={[styles.connector, direction, isOnUserPath && styles.userPath]} />;
}

interface BracketTreeProps {
  bracket: Bracket;
  hasStarted: boolean;
}

/** A cell is twice as high as one of the previous round, which centres a match between its two. */
function RoundColumn({
  bracket,
  hasStarted,
  roundIndex,
}: BracketTreeProps & { roundIndex: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const userPair = findUserPair(bracket, useUserId());
  const roundCount = countRounds(bracket);
  const cardWidth = MATCH_CARD_WIDTH * clampValue(fontScale, 1, MAX_LABEL_FONT_SCALE);
  const cellHeight = FIRST_ROUND_CELL_HEIGHT * 2 ** roundIndex;
  const matches = bracket.matches.filter((match) => match.roundIndex === roundIndex);
  return (
    <View>
      <View style={roundIndex > 0 && styles.indented}>
        <Text role="heading" variant="label" color="textMuted" isCompact>
          {getRoundName(roundIndex, roundCount)}
        </Text>
      </View>
      {matches.map((match) => (
        <View key={match.id} style={[styles.cell, { height: cellHeight }]}>
          {roundIndex > 0 && (
            <View
              style={[
                styles.connector,
                styles.incoming,
                isMatchOfPair(match, userPair) && styles.userPath,
              ]}
            />
          )}
          <View style={{ width: cardWidth }}>
            <MatchCard bracket={bracket} match={match} hasStarted={hasStarted} />
          </View>
          {roundIndex < roundCount - 1 && (
            <OutgoingConnector match={match} isOnUserPath={match.winnerPairId === userPair?.id} />
          )}
        </View>
      ))}
    </View>
  );
}

export function BracketTree(props: BracketTreeProps): ReactElement {
  return (
    <ScrollRow>
      <View style={styles.rounds}>
        {Array.from({ length: countRounds(props.bracket) }, (_, roundIndex) => (
          <RoundColumn key={roundIndex} roundIndex={roundIndex} {...props} />
        ))}
      </View>
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  rounds: { flexDirection: 'row' },
  indented: { paddingStart: CONNECTOR_WIDTH },
  cell: { flexDirection: 'row', alignItems: 'center' },
  connector: { width: CONNECTOR_WIDTH, borderColor: Colors.border },
  incoming: { borderTopWidth: 1.5 },
  downward: {
    height: '50%',
    alignSelf: 'flex-end',
    borderTopWidth: 1.5,
    borderEndWidth: 1.5,
    borderTopEndRadius: CONNECTOR_RADIUS,
  },
  upward: {
    height: '50%',
    alignSelf: 'flex-start',
    borderBottomWidth: 1.5,
    borderEndWidth: 1.5,
    borderBottomEndRadius: CONNECTOR_RADIUS,
  },
  userPath: { borderColor: Colors.primary },
});
