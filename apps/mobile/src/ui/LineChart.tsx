import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line as Rule, Polyline, Svg } from 'react-native-svg';

import { space } from '../theme/scale';
import { usePalette } from '../theme/usePalette';
import { Text } from './Text';

type Point = { x: number; y: number; label: string };

/** `points` are two or more, from left to right. */
type LineChartProps = { points: Point[] };

const HEIGHT = 104;
const MARGIN = 8;

function scaleOnto(values: number[], from: number, to: number): (value: number) => number {
  const low = Math.min(...values);
  const spread = Math.max(...values) - low;
  return (value) => from + (to - from) * (spread === 0 ? 0.5 : (value - low) / spread);
}

export function LineChart({ points }: LineChartProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const across = scaleOnto(
    points.map(({ x }) => x),
    MARGIN,
    width - MARGIN,
  );
  const down = scaleOnto(
    points.map(({ y }) => y),
    HEIGHT - MARGIN,
    MARGIN,
  );
  const levels = [...new Map(points.map((point) => [point.y, point])).values()].sort(
    (a, b) => b.y - a.y,
  );
  const extremes = levels.filter((_, index) => index === 0 || index === levels.length - 1);

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          {extremes.map(({ y }) => (
            <Rule key={y} x1={0} x2={width} y1={down(y)} y2={down(y)} stroke={palette.border} />
          ))}
          <Polyline
            points={points.map(({ x, y }) => `${across(x)},${down(y)}`).join(' ')}
            fill="none"
            stroke={palette.accent}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {points.slice(-1).map(({ x, y }) => (
            <Circle key={x} cx={across(x)} cy={down(y)} r={4} fill={palette.accent} />
          ))}
        </Svg>
      </View>
      <View style={[styles.axis, extremes.length === 1 && styles.flatAxis]}>
        {extremes.map(({ y, label }) => (
          <Text key={y} variant="caption" ink="muted" tight>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm, height: HEIGHT, marginBottom: space.sm },
  plot: { flex: 1, overflow: 'hidden' },
  axis: { minWidth: 48, alignItems: 'flex-end', justifyContent: 'space-between' },
  flatAxis: { justifyContent: 'center' },
});
