import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Line, Path, Polyline, Rect, Svg } from 'react-native-svg';

const POINT_SIZE = 5;
const CRITICAL_POINT_SIZE = 8;
const HORIZONTAL_INSET = 6;
// Beyond this count the markers overlap and hide the line.
const MAX_MARKED_POINT_COUNT = 16;

/** Draws all `points` as one path of round caps, so the view count does not grow with them. */
function PointMarkers({ points, size, color }) {
  if (points.length === 0) return null;
  const path = points.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
  return <Path d={path} stroke={color} strokeWidth={size} strokeLinecap="round" />;
}

/** Draws one series of `buildTrends`, or a dashed placeholder without `points`. */
export function TrendLine({ points = [], bands = [], height }) {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const isDense = points.length > MAX_MARKED_POINT_COUNT;
  const scaledPoints = points.map((point) => ({
    ...point,
    x: HORIZONTAL_INSET + point.x * (width - 2 * HORIZONTAL_INSET),
    y: point.y * height,
  }));

  return (
    <View
      style={[styles.chart, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {bands.map(({ top, bottom }) => (
          <Rect
            key={top}
            y={top * height}
            width={width}
            height={(bottom - top) * height}
            rx={4}
            fill={tones.urgent.container}
          />
        ))}
        {points.length === 0 && (
          <Line
            x2={width}
            y1={height / 2}
            y2={height / 2}
            stroke={colors.outlineVariant}
            strokeWidth={2}
            strokeDasharray="4 5"
          />
        )}
        {points.length > 1 && (
          <Polyline
            points={scaledPoints.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={tones.action.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        {!isDense && (
          <PointMarkers points={scaledPoints} size={POINT_SIZE} color={tones.action.accent} />
        )}
        <PointMarkers
          points={scaledPoints.filter(({ isCritical }) => isCritical)}
          size={isDense ? POINT_SIZE : CRITICAL_POINT_SIZE}
          color={tones.urgent.accent}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
});
