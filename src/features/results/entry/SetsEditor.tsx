import { type ReactElement, type ReactNode, useState } from 'react';

import { Row } from '@/components/Layout';
import { TextLink } from '@/components/TextLink';
import { t } from '@/i18n';

import { Scoreboard } from '../Scoreboard';
import { type PlayersByTeam, SET_FIELDS } from '../teams';
import { GamesKeypad } from './GamesKeypad';
import {
  type CellPosition,
  countEnteredSets,
  EMPTY_SET,
  getNextCell,
  type SetDraft,
  updateSet,
} from './scoreDraft';
import type { ScoreIssue } from './scoreIssues';
import { isTiebreakSet } from './scoreSchema';
import { TiebreakCard } from './TiebreakCard';

interface SetsEditorProps {
  teams: PlayersByTeam;
  sets: SetDraft[];
  issues: ScoreIssue[];
  teamsPicker: ReactNode;
  onChange: (sets: SetDraft[]) => void;
}

export function SetsEditor({
  teams,
  sets,
  issues,
  teamsPicker,
  onChange,
}: SetsEditorProps): ReactElement {
  const [activeCell, setActiveCell] = useState<CellPosition>({ setIndex: 0, team: 'A' });
  const activeFieldName = SET_FIELDS[activeCell.team].games;
  const enteredSetCount = countEnteredSets(sets);

  function enterGames(games: number): void {
    const updatedSets = updateSet(sets, activeCell.setIndex, { [activeFieldName]: games });
    onChange(updatedSets);
    setActiveCell(getNextCell(updatedSets, activeCell));
  }

  function clearLastSet(): void {
    onChange(updateSet(sets, enteredSetCount - 1, EMPTY_SET));
    setActiveCell({ setIndex: enteredSetCount - 1, team: 'A' });
  }

  return (
    <>
      <Scoreboard
        teams={teams}
        sets={sets}
        action={teamsPicker}
        editing={{
          activeCell,
          setIssues: issues.filter(({ setIndex }) => setIndex !== undefined),
          onSelectCell: setActiveCell,
        }}
      />
      <GamesKeypad value={sets[activeCell.setIndex]?.[activeFieldName]} onSelect={enterGames} />
      {sets.map(
        (set, index) =>
          isTiebreakSet(set) && (
            <TiebreakCard
              key={index}
              set={set}
              number={index + 1}
              onChange={(changes) => onChange(updateSet(sets, index, changes))}
            />
          ),
      )}
      {enteredSetCount > 0 && (
        <Row justify="flex-end">
          <TextLink
            label={t('results.clearSet', { number: enteredSetCount })}
            onPress={clearLastSet}
          />
        </Row>
      )}
    </>
  );
}
