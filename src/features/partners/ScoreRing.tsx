import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import { Colors } from '@/constants/theme';
import { t } from '@/i18n';

const SIZE = 52;
const STROKE_WIDTH = 4;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** Shows a matching `score` from 0 to 1 as a percentage. */
export function ScoreRing({ score }: { score: number }): ReactElement {
  const percent = Math.round(score * 100);
  return (
    <View accessible role="img" aria-label={t('partners.score', { percent })} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={Colors.border} />
        <Circle
          {...RING}
          stroke={Colors.primary}
          strokeLinecap="round"
          strokeDasharray={[score * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="caption" weight="bold" isCentered allowFontScaling={false}>
        {`${percent}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
