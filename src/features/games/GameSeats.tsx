import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Share } from '@/api/generated';
import { Avatar, OpenSeatAvatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Layout';
import { PlayerTile } from '@/components/PlayerTile';
import { Text } from '@/components/Text';
import { Colors } from '@/constants/theme';
import { t } from '@/i18n';

export const SEAT_SIZE = 44;

export function describeOpenSeats(shares: Share[]): string {
  const count = shares.filter((share) => share.seatState === 'open').length;
  return count > 0 ? t('games.seatsLeft', { count }) : t('errors.game_full');
}

function Seat({ share }: { share: Share }): ReactElement {
  if (share.player) return <PlayerTile player={share.player} />;
  const isOpen = share.seatState === 'open';
  return (
    <Column align="center" gap="xs">
      {isOpen ? <OpenSeatAvatar size={SEAT_SIZE} /> : <Avatar name="" size={SEAT_SIZE} />}
      <Text variant="caption" color={isOpen ? 'primary' : 'textMuted'} isCompact>
        {t(isOpen ? 'games.seat.open' : 'games.seat.invited')}
      </Text>
    </Column>
  );
}

function CourtSide({ shares }: { shares: Share[] }): ReactElement {
  return (
    <Row isFlexible gap="xs">
      {shares.map((share) => (
        <Column key={share.id} isFlexible>
          <Seat share={share} />
        </Column>
      ))}
    </Row>
  );
}

/** The seats in one row, on the same sides of the net as in `CourtSeats`. */
export function GameSeats({ shares }: { shares: Share[] }): ReactElement {
  return (
    <Row gap="xs">
      <CourtSide shares={shares.filter((_, index) => index % 2 === 0)} />
      <View style={styles.net} />
      <CourtSide shares={shares.filter((_, index) => index % 2 === 1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  net: { width: 1, height: SEAT_SIZE + 8, backgroundColor: Colors.border },
});
