import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@/api/generated';
import { AvatarStack } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column, Divider, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Colors, Radius, Spacing } from '@/constants/theme';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';

import type { CellPosition, SetDraft } from './entry/scoreDraft';
import type { ScoreIssue } from './entry/scoreIssues';
import { formatTeam, getOtherTeam, type PlayersByTeam, SET_FIELDS } from './teams';

export const SCORE_CELL_SIZE = 50;

interface ScoreboardProps {
  teams: PlayersByTeam;
  sets: SetDraft[];
  firstTeam?: Team;
  /** Makes the cells selectable. */
  editing?: {
    activeCell: CellPosition;
    /** Each marks its set and is explained below the cells. */
    setIssues: ScoreIssue[];
    onSelectCell: (cell: CellPosition) => void;
  };
  /** Shown above the teams' names. */
  action?: ReactNode;
}

function GamesCell({
  teams,
  set,
  setIndex,
  team,
  editing,
}: Pick<ScoreboardProps, 'teams' | 'editing'> & CellPosition & { set: SetDraft }): ReactElement {
  const userId = useUserId();
  const games = set[SET_FIELDS[team].games];
  const points = set[SET_FIELDS[team].points];
  const otherGames = set[SET_FIELDS[getOtherTeam(team)].games];
  const isAhead = games !== null && otherGames !== null && games > otherGames;
  const isInvalid = editing?.setIssues.some((issue) => issue.setIndex === setIndex);
  const label = t('results.cellLabel', {
    number: setIndex + 1,
    team: formatTeam(teams[team], userId),
    games: games ?? t('results.emptyCell'),
  });
  const validColor = isAhead ? 'primaryDark' : 'textMuted';
  const style = [styles.cell, isAhead && styles.ahead, isInvalid && styles.invalid];
  const figure = (
    <Text variant="title" color={isInvalid ? 'error' : validColor} isCentered isCompact>
      {games ?? '–'}
    </Text>
  );

  if (!editing) {
    return (
      <View accessible aria-label={label} style={style}>
        {figure}
        {points !== null && (
          <Text variant="caption" color={validColor} isCentered isCompact style={styles.points}>
            {`(${points})`}
          </Text>
        )}
      </View>
    );
  }
  const isActive = editing.activeCell.setIndex === setIndex && editing.activeCell.team === team;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      isSelector
      onPress={() => editing.onSelectCell({ setIndex, team })}
      style={[style, isActive && { borderColor: isInvalid ? Colors.error : Colors.primary }]}
    >
      {figure}
    </Touchable>
  );
}

export function Scoreboard({
  teams,
  sets,
  firstTeam = 'A',
  editing,
  action,
}: ScoreboardProps): ReactElement {
  const userId = useUserId();
  return (
    <Card>
      <Column gap="sm">
        <Row>
          <Column isFlexible align="flex-start">
            {action}
          </Column>
          {sets.map((_, index) => (
            <View key={index} style={styles.setTitle}>
              <Text variant="caption" color="textMuted" isCentered isCompact>
                {t('results.set', { number: index + 1 })}
              </Text>
            </View>
          ))}
        </Row>
        {[firstTeam, getOtherTeam(firstTeam)].map((team) => (
          <Fragment key={team}>
            {team !== firstTeam && <Divider />}
            <Row>
              <Column isFlexible>
                <AvatarStack names={teams[team].map((player) => player.displayName)} size={28} />
                <Text variant="label" numberOfLines={2}>
                  {formatTeam(teams[team], userId)}
                </Text>
              </Column>
              {sets.map((set, index) => (
                <GamesCell
                  key={index}
                  teams={teams}
                  set={set}
                  setIndex={index}
                  team={team}
                  editing={editing}
                />
              ))}
            </Row>
          </Fragment>
        ))}
      </Column>
      {editing?.setIssues.map(({ message }) => (
        <Text key={message} role="alert" variant="detail" color="error">
          {message}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  setTitle: { width: SCORE_CELL_SIZE },
  cell: {
    width: SCORE_CELL_SIZE,
    minHeight: SCORE_CELL_SIZE + 4,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: Radius.md,
    backgroundColor: Colors.inputFill,
  },
  ahead: { backgroundColor: Colors.tintStrong },
  invalid: { backgroundColor: Colors.errorFill },
  points: { marginTop: -Spacing.xs },
});
