import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarPalette, type ColorName, Colors, Radius } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name: string): string {
  // A letter of any alphabet, but no digit, ASCII punctuation, direction mark or emoji.
  const letters = name.split(' ').flatMap((word) => word.match(/[A-Za-z\u00c0-\u1fff]/) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

function getPaletteEntry(name: string): (typeof AvatarPalette)[number] {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AvatarPalette[checksum % AvatarPalette.length] ?? AvatarPalette[0];
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const { fill, text } = getPaletteEntry(name);
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      {initials ? (
        <Text
          weight="semibold"
          isCentered
          allowFontScaling={false}
          style={{ color: text, fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="textSecondary" />
      )}
    </View>
  );
}

export function OpenSeatAvatar({
  size = 40,
  color = 'primary',
}: {
  size?: number;
  color?: ColorName;
}): ReactElement {
  return (
    <View
      style={[
        styles.circle,
        styles.open,
        { width: size, height: size, borderColor: Colors[color] },
      ]}
    >
      <Icon name="add" size={size / 2} color={color} />
    </View>
  );
}

interface AvatarStackProps {
  names: string[];
  size?: number;
  ringColor?: ColorName;
}

export function AvatarStack({
  names,
  size = 32,
  ringColor = 'background',
}: AvatarStackProps): ReactElement {
  return (
    <View style={styles.stack}>
      {names.map((name, index) => (
        <View
          key={index}
          style={[styles.ring, { backgroundColor: Colors[ringColor] }, index > 0 && styles.overlap]}
        >
          <Avatar name={name} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: Radius.pill },
  open: { borderWidth: 1, borderStyle: 'dashed' },
  stack: { flexDirection: 'row' },
  ring: { padding: 2, borderRadius: Radius.pill },
  overlap: { marginStart: -7 },
});
