import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Colors, MIN_TOUCH_TARGET, Radius } from '@/constants/theme';
import { isRtl, t } from '@/i18n';

import { MAX_GAMES } from './scoreSchema';

const KEY_INSET = 3;

interface GamesKeypadProps {
  value?: number | null;
  onSelect: (games: number) => void;
}

/** Counts from the left in Hebrew too, as a phone's keypad does. */
export function GamesKeypad({ value, onSelect }: GamesKeypadProps): ReactElement {
  return (
    <View style={[styles.keypad, { flexDirection: isRtl() ? 'row-reverse' : 'row' }]}>
      {Array.from({ length: MAX_GAMES + 1 }, (_, games) => (
        <Touchable
          key={games}
          aria-label={t('results.games', { count: games })}
          aria-selected={games === value}
          isSelector
          onPress={() => onSelect(games)}
          style={styles.target}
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
  keypad: { flexWrap: 'wrap', margin: -KEY_INSET },
  target: { width: '25%', padding: KEY_INSET },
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
