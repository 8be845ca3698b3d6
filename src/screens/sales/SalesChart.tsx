import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { Row } from '@/components/atoms/Stack';
import { Touchable } from '@/components/atoms/Touchable';
import { usePalette } from '@/theme/themes';
import { FONTS } from '@/theme/tokens';

import { formatAxisAmount, getAxisTicks } from './chartAxis';

const HEIGHT = 176;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 22;
const AXIS_WIDTH = 46;
/** Room for the half of the last label that extends past its bar. */
const RIGHT_INSET = 8;
const MAX_BAR_WIDTH = 26;
const MAX_AXIS_LABEL_COUNT = 7;

interface ChartBar {
  revenueCents: number;
  /** Null when it is unknown. */
  profitCents: number | null;
  axisLabel: string;
  accessibilityLabel: string;
}

interface SalesChartProps {
  bars: ChartBar[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Each bar is a period's sales, with its profit drawn over it. A loss extends below the baseline. */
export function SalesChart({ bars, selectedIndex, onSelect }: SalesChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const ticks = getAxisTicks(bars.flatMap((bar) => [bar.revenueCents, bar.profitCents ?? 0]));
  const minCents = Math.min(...ticks);
  const maxCents = Math.max(...ticks);
  const slotWidth = (width - AXIS_WIDTH - RIGHT_INSET) / bars.length;
  const barWidth = Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);
  const labelInterval = Math.ceil(bars.length / MAX_AXIS_LABEL_COUNT);
  const labelStyle = { fill: palette.secondaryText, fontFamily: FONTS.regular, fontSize: 12 };

  const getY = (cents: number) =>
    PLOT_BOTTOM - ((cents - minCents) / (maxCents - minCents)) * (PLOT_BOTTOM - PLOT_TOP);

  const getBarShape = (cents: number) => ({
    x: -barWidth / 2,
    y: getY(Math.max(cents, 0)),
    width: barWidth,
    height: Math.abs(getY(cents) - getY(0)),
    rx: Math.min(barWidth / 3, 4),
  });

  return (
    <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > AXIS_WIDTH && (
        <View aria-hidden>
          <Svg width={width} height={HEIGHT}>
            <Rect
              x={AXIS_WIDTH + selectedIndex * slotWidth}
              y={0}
              width={slotWidth}
              height={PLOT_BOTTOM}
              rx={4}
              fill={palette.muted}
            />
            {ticks.map((cents) => (
              <G key={cents} transform={`translate(0 ${getY(cents)})`}>
                <Line x1={AXIS_WIDTH} x2={width} stroke={palette.border} />
                <SvgText {...labelStyle} x={AXIS_WIDTH - 6} y={4} textAnchor="end">
                  {formatAxisAmount(cents)}
                </SvgText>
              </G>
            ))}
            {bars.map(({ revenueCents, profitCents, axisLabel }, index) => (
              <G key={index} transform={`translate(${AXIS_WIDTH + (index + 0.5) * slotWidth} 0)`}>
                <Rect {...getBarShape(revenueCents)} fill={palette.primary} />
                {profitCents !== null && (
                  <Rect
                    {...getBarShape(profitCents)}
                    fill={palette.tones[profitCents < 0 ? 'danger' : 'success'].text}
                    stroke={palette.surface}
                  />
                )}
                {index % labelInterval === 0 && (
                  <SvgText {...labelStyle} y={HEIGHT - 4} textAnchor="middle">
                    {axisLabel}
                  </SvgText>
                )}
              </G>
            ))}
          </Svg>
        </View>
      )}
      <Row gap="none" align="stretch" style={styles.targets}>
        {bars.map((bar, index) => (
          <Touchable
            key={index}
            aria-label={bar.accessibilityLabel}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.target}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  targets: { position: 'absolute', top: 0, bottom: 0, left: AXIS_WIDTH, right: RIGHT_INSET },
  target: { flex: 1 },
});
