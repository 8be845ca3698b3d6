import { FLOOR_GRID_SIZE, listZones, type ZoneBounds, type Zones } from '@marchante/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/components/atoms/Text';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING, type Tone } from '@/theme/tokens';

export interface CellSize {
  width: number;
  height: number;
}

export interface ZoneAppearance {
  tone: Tone;
  caption?: string;
  isSelected?: boolean;
}

const ASPECT_RATIO = 1.1;
const ZONE_INSET = 3;

export const getZoneFrame = ({ x, y, w, h }: ZoneBounds, cell: CellSize) => ({
  left: x * cell.width + ZONE_INSET,
  top: y * cell.height + ZONE_INSET,
  width: Math.max(w * cell.width - 2 * ZONE_INSET, 0),
  height: Math.max(h * cell.height - 2 * ZONE_INSET, 0),
});

/** A dot at the centre of each cell, drawn as a very short line with round caps. */
function buildDotPath(cell: CellSize): string {
  const centres = Array.from({ length: FLOOR_GRID_SIZE }, (_, index) => index + 0.5);
  return centres
    .flatMap((row) => centres.map((column) => `M${column * cell.width} ${row * cell.height}h0.1`))
    .join('');
}

interface FloorGridProps {
  zones: Zones;
  getAppearance(zoneId: string): ZoneAppearance;
  /** Renders labels and controls over the drawing. */
  renderOverlay?(cell: CellSize): ReactNode;
}

/** Draws the grid and the zones' rectangles at the width of its parent. */
export function FloorGrid({ zones, getAppearance, renderOverlay }: FloorGridProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const height = width / ASPECT_RATIO;
  const cell = { width: width / FLOOR_GRID_SIZE, height: height / FLOOR_GRID_SIZE };
  return (
    <View style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      <View style={styles.grid} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg aria-hidden width={width} height={height} style={styles.drawing}>
          <Path
            d={buildDotPath(cell)}
            stroke={palette.border}
            strokeWidth={Math.min(cell.width / 8, 3)}
            strokeLinecap="round"
          />
          {listZones(zones).map((zone) => {
            const { tone, isSelected } = getAppearance(zone.id);
            const { left, top, ...size } = getZoneFrame(zone, cell);
            return (
              <Rect
                key={zone.id}
                x={left}
                y={top}
                {...size}
                rx={Math.min(cell.width / 3, SPACING.sm)}
                fill={palette.tones[tone].fill}
                stroke={palette.tones[tone].text}
                strokeWidth={isSelected ? 2.5 : 1}
              />
            );
          })}
        </Svg>
        {renderOverlay?.(cell)}
      </View>
    </View>
  );
}

export function ZoneLabel({
  zone,
  appearance: { tone, caption },
}: {
  zone: Zones[string];
  appearance: ZoneAppearance;
}) {
  const isTall = zone.h > 2;
  return (
    <View style={styles.label}>
      <Text
        variant={zone.w > 2 ? 'captionStrong' : 'label'}
        color={tone}
        numberOfLines={isTall ? 2 : 1}
        maxFontSizeMultiplier={1.15}
      >
        {zone.name}
      </Text>
      {caption ? (
        <Text
          variant="caption"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    padding: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  grid: { aspectRatio: ASPECT_RATIO },
  drawing: { position: 'absolute' },
  label: { flex: 1, overflow: 'hidden', paddingLeft: 7, paddingRight: 2, paddingTop: SPACING.xs },
  caption: { fontSize: 12, lineHeight: 15 },
});
