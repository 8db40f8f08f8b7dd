import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Colors, MIN_TOUCH_TARGET, Radius } from '@/constants/theme';
import { t } from '@/i18n';

import { MAX_GAMES } from './scoreSchema';

/** In a narrower window, one row of keys would be too small for a thumb. */
const MIN_SINGLE_ROW_WIDTH = 375;
const KEY_INSET = 3;

interface GamesKeypadProps {
  value?: number | null;
  onSelect: (games: number) => void;
}

export function GamesKeypad({ value, onSelect }: GamesKeypadProps): ReactElement {
  const width = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH ? '25%' : '12.5%';
  return (
    <View style={styles.keypad}>
      {Array.from({ length: MAX_GAMES + 1 }, (_, games) => (
        <Touchable
          key={games}
          aria-label={t('results.games', { count: games })}
          aria-selected={games === value}
          isSelector
          onPress={() => onSelect(games)}
          style={[styles.target, { width }]}
        >
          <View style={[styles.key, games === value && styles.selected]}>
            <Text
              variant="heading"
              color={games === value ? 'textInverse' : 'primaryDark'}
              isCentered
              isCompact
            >
              {games}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_INSET },
  target: { padding: KEY_INSET },
  key: {
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: Colors.tintBorder,
    borderRadius: Radius.sm,
    backgroundColor: Colors.tintSubtle,
  },
  selected: { borderColor: Colors.primary, backgroundColor: Colors.primary },
});
