import type { CumulativePoint, DayComparison } from '@marchante/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { usePalette } from '@/theme/themes';

const HEIGHT = 76;
const MARKER_RADIUS = 5;

/** Today's sales as they add up, over the dashed curve of the same weekday. The card says both in words. */
export function CumulativeSalesChart({ todayPoints, previousPoints }: DayComparison) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const allPoints = [...todayPoints, ...previousPoints];
  const startHour = Math.min(...allPoints.map(({ hour }) => hour));
  const endHour = Math.max(...allPoints.map(({ hour }) => hour));
  const maxCents = Math.max(1, ...allPoints.map(({ revenueCents }) => revenueCents));

  const getX = ({ hour }: CumulativePoint) =>
    MARKER_RADIUS + ((hour - startHour) / (endHour - startHour)) * (width - 2 * MARKER_RADIUS);
  const getY = ({ revenueCents }: CumulativePoint) =>
    HEIGHT - MARKER_RADIUS - (revenueCents / maxCents) * (HEIGHT - 2 * MARKER_RADIUS);
  const formatPoints = (points: CumulativePoint[]) =>
    points.map((point) => `${getX(point)},${getY(point)}`).join(' ');
  const currentPoint = todayPoints.at(-1);

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && currentPoint && (
        <Svg width={width} height={HEIGHT}>
          <Polygon
            points={formatPoints([...todayPoints, { ...currentPoint, revenueCents: 0 }])}
            fill={palette.tones.accent.fill}
          />
          <Polyline
            points={formatPoints(previousPoints)}
            fill="none"
            stroke={palette.secondaryText}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
          <Polyline
            points={formatPoints(todayPoints)}
            fill="none"
            stroke={palette.primary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={getX(currentPoint)}
            cy={getY(currentPoint)}
            r={MARKER_RADIUS}
            fill={palette.primary}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
