import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PlayerSummary } from '@/api/generated';
import { formatLevel } from '@/utils/levels';
import { formatFirstName } from '@/utils/text';

import { Avatar } from './Avatar';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface PlayerTileProps {
  player: PlayerSummary;
  /** The green figure beside the name. Defaults to the player's level. */
  figure?: string;
}

export function PlayerTile({
  player,
  figure = formatLevel(player.level),
}: PlayerTileProps): ReactElement {
  return (
    <Column align="center" gap="xs">
      <Avatar name={player.displayName} size={44} />
      <Row gap="xs" style={styles.caption}>
        <Text variant="caption" isCompact>
          {formatFirstName(player)}
        </Text>
        <Text variant="caption" weight="semibold" color="primary" isCompact style={styles.figure}>
          {figure}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: '100%' },
  figure: { flexShrink: 0 },
});
