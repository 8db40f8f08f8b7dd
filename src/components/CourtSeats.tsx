import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Colors, Gradients, Radius, Spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatMoney } from '@/utils/money';

import { Avatar, OpenSeatAvatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CourtSeat {
  title: string;
  /** Null draws an open seat. */
  avatarName: string | null;
  amountAgorot: number;
  status?: string;
  statusIcon?: IconName;
  isOwn?: boolean;
  onPress?: () => void;
}

function Seat({ seat }: { seat: CourtSeat }): ReactElement {
  const isStacked = useIsNarrow();
  const color = seat.isOwn ? 'onAccent' : 'textInverse';
  const amount = formatMoney(seat.amountAgorot);
  const label = [seat.title, amount, seat.status].filter(Boolean).join(', ');
  const style = [styles.seat, !isStacked && styles.inlineSeat, seat.isOwn && styles.ownSeat];
  const content = (
    <>
      {seat.avatarName === null ? (
        <OpenSeatAvatar color={color} />
      ) : (
        <Avatar name={seat.avatarName} />
      )}
      <Column isFlexible={!isStacked} align={isStacked ? 'center' : 'stretch'} style={styles.texts}>
        <Text variant="detail" color={color} isCompact>
          {seat.title}
        </Text>
        <Text variant="subheading" color={color} isCompact>
          {amount}
        </Text>
        {seat.status ? (
          <Row gap="xs" style={styles.texts}>
            {seat.statusIcon && <Icon name={seat.statusIcon} size={13} color={color} />}
            <Text variant="caption" color={color}>
              {seat.status}
            </Text>
          </Row>
        ) : null}
      </Column>
    </>
  );
  if (!seat.onPress) {
    return (
      <View accessible aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={seat.onPress} style={style}>
      {content}
    </Touchable>
  );
}

function CourtHalf({ seats: [front, back] }: { seats: (CourtSeat | undefined)[] }): ReactElement {
  return (
    <Column isFlexible>
      {front && <Seat seat={front} />}
      {back && <View style={styles.centerLine} />}
      {back && <Seat seat={back} />}
    </Column>
  );
}

/** A court from above with 1 to 4 seats, which alternate between the sides of the net. */
export function CourtSeats({ seats }: { seats: CourtSeat[] }): ReactElement {
  return (
    <LinearGradient colors={Gradients.hero} start={[0, 0]} end={[1, 1]} style={styles.surround}>
      <View style={styles.court}>
        <CourtHalf seats={[seats[0], seats[2]]} />
        <View style={styles.net} />
        <CourtHalf seats={[seats[1], seats[3]]} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  surround: { padding: 10, borderRadius: Radius.lg },
  court: {
    flexDirection: 'row',
    borderWidth: 2,
    borderColor: Colors.courtLine,
    borderRadius: Radius.sm,
    overflow: 'hidden',
  },
  net: { width: 3, backgroundColor: Colors.background },
  centerLine: { height: 1, backgroundColor: Colors.courtLine },
  seat: {
    flexGrow: 1,
    minHeight: 124,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    padding: Spacing.sm,
  },
  inlineSeat: { minHeight: 92, flexDirection: 'row', gap: 10, paddingStart: Spacing.md },
  ownSeat: { backgroundColor: Colors.accent },
  texts: { maxWidth: '100%' },
});
