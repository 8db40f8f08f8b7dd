import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, Colors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

export function IconTile({
  icon,
  size = 38,
  color = 'primary',
  fill = 'tint',
}: IconTileProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: Colors[fill] }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
