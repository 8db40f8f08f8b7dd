import { area, line } from 'd3-shape';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { LevelPoint } from '@/api/generated';
import { Text } from '@/components/Text';
import { Colors, Radius, Spacing } from '@/constants/theme';
import { t } from '@/i18n';
import { formatLevel } from '@/utils/levels';
import { clampValue } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';
import { formatDate, getYear } from '@/utils/time';

import {
  CHART_HEIGHT,
  computeChartLayout,
  findNearestIndex,
  PLOT,
  type PlottedPoint,
} from './chartLayout';

const TOOLTIP_HALF_WIDTH = 70;
const TOOLTIP_OFFSET = 24;
const TIME_LABEL_HALF_WIDTH = 24;

const buildLinePath = line<PlottedPoint>(
  ({ x }) => x,
  ({ y }) => y,
);
const buildAreaPath = area<PlottedPoint>(
  ({ x }) => x,
  PLOT.bottom,
  ({ y }) => y,
);

function describePoint({ level, time }: LevelPoint): string {
  return joinDetails(formatLevel(level), `${formatDate(time, 'dayMonth')} ${getYear(time)}`);
}

interface ChartLabelProps {
  x: number;
  y: number;
  chartWidth: number;
  children: ReactNode;
}

/**
 * Centres its content on a point. It uses a transform, which a right-to-left layout does not
 * mirror, and native text, which follows the app's fonts and text direction.
 */
function ChartLabel({ x, y, chartWidth, children }: ChartLabelProps): ReactElement {
  const transform = [{ translateX: x - chartWidth / 2 }, { translateY: y - CHART_HEIGHT / 2 }];
  return <View style={[styles.label, { transform }]}>{children}</View>;
}

function TickLabel({ children, ...position }: ChartLabelProps): ReactElement {
  return (
    <ChartLabel {...position}>
      <Text variant="caption" color="textMuted" allowFontScaling={false}>
        {children}
      </Text>
    </ChartLabel>
  );
}

/** Time runs left to right in both languages. A screen reader steps through the points. */
export function LevelChart({ trend }: { trend: LevelPoint[] }): ReactElement | null {
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { points, levelTicks, timeTicks } = computeChartLayout(trend, width);
  const markedIndex = clampValue(selectedIndex ?? Infinity, 0, points.length - 1);
  const marked = points[markedIndex];
  if (!marked) return null;

  const selectTouchedPoint = ({ nativeEvent }: GestureResponderEvent): void =>
    setSelectedIndex(findNearestIndex(points, nativeEvent.locationX));
  return (
    <View
      accessible
      role="slider"
      aria-label={t('stats.levelTrend')}
      aria-valuetext={describePoint(marked)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        setSelectedIndex(markedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedPoint}
      onResponderMove={selectTouchedPoint}
      onResponderTerminate={() => setSelectedIndex(null)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={CHART_HEIGHT}>
            <Defs>
              <LinearGradient id="levelFill" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={Colors.primary} stopOpacity={0.25} />
                <Stop offset="1" stopColor={Colors.primary} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            {levelTicks.map(({ label, position }) => (
              <Line
                key={label}
                x1={PLOT.left}
                x2={width}
                y1={position}
                y2={position}
                stroke={Colors.borderLight}
              />
            ))}
            <Path d={buildAreaPath(points) ?? ''} fill="url(#levelFill)" />
            <Path
              d={buildLinePath(points) ?? ''}
              fill="none"
              stroke={Colors.primary}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              cx={marked.x}
              cy={marked.y}
              r={5}
              fill={Colors.accent}
              stroke={Colors.primary}
              strokeWidth={2.5}
            />
          </Svg>
          {levelTicks.map(({ label, position }) => (
            <TickLabel key={label} x={PLOT.left / 3} y={position} chartWidth={width}>
              {label}
            </TickLabel>
          ))}
          {timeTicks.map(({ label, position }) => (
            <TickLabel
              key={position}
              x={Math.min(position, width - TIME_LABEL_HALF_WIDTH)}
              y={PLOT.bottom + Spacing.xl}
              chartWidth={width}
            >
              {label}
            </TickLabel>
          ))}
          {selectedIndex !== null && (
            <ChartLabel
              x={clampValue(marked.x, TOOLTIP_HALF_WIDTH, width - TOOLTIP_HALF_WIDTH)}
              y={marked.y - TOOLTIP_OFFSET}
              chartWidth={width}
            >
              <View style={styles.tooltip}>
                <Text variant="caption" weight="semibold" color="textInverse" isCompact>
                  {describePoint(marked)}
                </Text>
              </View>
            </ChartLabel>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With box-only, a touch's locationX is relative to the chart and never to one of its labels.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  label: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  tooltip: {
    paddingHorizontal: Spacing.sm,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.sm,
    backgroundColor: Colors.bannerFill,
  },
});
