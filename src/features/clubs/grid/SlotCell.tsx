import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Colors, Radius } from '@/constants/theme';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';

import { type GridCell, ROW_HEIGHT } from './gridLayout';
import { Hatching } from './Hatching';

interface SlotCellProps extends GridCell {
  /** The court and the start time, for screen readers. */
  label: string;
  hasAlert: boolean;
  isDisabled: boolean;
  onCreateAlert: (cell: GridCell) => void;
}

/** Every prop keeps its identity until the cell changes, so a live event renders only its cells. */
export const SlotCell = memo(function SlotCell({
  label,
  hasAlert,
  isDisabled,
  onCreateAlert,
  ...cell
}: SlotCellProps): ReactElement {
  const { slot, state, rowIndex, rowCount } = cell;
  const frame = [styles.frame, { top: rowIndex * ROW_HEIGHT, height: rowCount * ROW_HEIGHT }];

  if (state === 'started') {
    return (
      <View style={frame}>
        <View style={[styles.cell, styles.started]} />
      </View>
    );
  }
  if (state === 'free') {
    const price = formatMoney(slot.priceAgorot);
    return (
      <Touchable
        aria-label={`${label}, ${price}`}
        disabled={isDisabled}
        isSelector
        onPress={() => router.push(`/book/${slot.id}`)}
        style={frame}
      >
        <View style={[styles.cell, isDisabled ? styles.disabled : styles.free]}>
          <Text variant="label" color={isDisabled ? 'textMuted' : 'primaryDark'} isCompact>
            {price}
          </Text>
        </View>
      </Touchable>
    );
  }
  const stateLabel = t(`clubs.grid.${state}`);
  const alertLabel = t(hasAlert ? 'slotAlerts.active' : 'slotAlerts.create');
  return (
    <Touchable
      aria-label={`${label}, ${stateLabel}, ${alertLabel}`}
      disabled={isDisabled}
      onPress={() => (hasAlert ? router.push('/alerts') : onCreateAlert(cell))}
      style={frame}
    >
      <View style={[styles.cell, styles[state]]}>
        {state === 'booked' && <Hatching />}
        <Text
          variant="caption"
          color={state === 'held' ? 'warningText' : 'textSecondary'}
          isCompact
        >
          {stateLabel}
        </Text>
        {!isDisabled && (
          <Row style={styles.alertAction}>
            <Icon
              name={hasAlert ? 'notifications' : 'notifications-outline'}
              size={13}
              color="primaryDark"
            />
            <Text
              variant="caption"
              weight="semibold"
              color="primaryDark"
              isCompact
              adjustsFontSizeToFit
            >
              {alertLabel}
            </Text>
          </Row>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', start: 0, end: 0, padding: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.sm,
    overflow: 'hidden',
  },
  free: { borderWidth: 1, borderColor: Colors.tintBorder, backgroundColor: Colors.tintSubtle },
  disabled: { borderWidth: 1, borderColor: Colors.border },
  held: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: Colors.warningBorder,
    backgroundColor: Colors.warningFill,
  },
  alertAction: { gap: 2 },
  booked: { backgroundColor: Colors.neutralFill },
  started: { backgroundColor: Colors.borderLight },
});
