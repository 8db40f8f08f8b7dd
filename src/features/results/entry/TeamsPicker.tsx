import { type ReactElement, useState } from 'react';

import type { PlayerSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatFullName } from '@/utils/text';

import { type Assignment, assignPlayer, getAssignment, type Lineup } from './scoreDraft';

const ASSIGNMENTS: Assignment[] = ['teamA', 'teamB', 'none'];

interface TeamsPickerProps {
  players: PlayerSummary[];
  lineup: Lineup;
  onChange: (lineup: Lineup) => void;
}

export function TeamsPicker({ players, lineup, onChange }: TeamsPickerProps): ReactElement {
  const userId = useUserId();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const options = ASSIGNMENTS.map((value) => ({ value, label: t(`results.assignments.${value}`) }));
  const otherPlayers = players.filter(({ id }) => id !== userId);
  return (
    <>
      <TextLink label={t('results.changeTeams')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('results.teamsTitle')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          {otherPlayers.map((player) => (
            <Column key={player.id} gap="xs">
              <Row>
                <Avatar name={player.displayName} size={28} />
                <Text variant="label">{formatFullName(player)}</Text>
              </Row>
              <SegmentedControl
                options={options}
                value={getAssignment(lineup, player.id)}
                onChange={(target) => onChange(assignPlayer(lineup, player.id, target))}
              />
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
