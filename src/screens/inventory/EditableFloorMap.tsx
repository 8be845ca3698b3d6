import {
  canPlaceZone,
  listZones,
  transformZone,
  type Zone,
  type Zones,
  type ZoneTransform,
} from '@marchante/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { usePalette } from '@/theme/themes';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';

import {
  FloorGrid,
  getZoneFrame,
  ZoneLabel,
  type CellSize,
  type ZoneAppearance,
} from './FloorGrid';

/** Less than a scroll view needs, so that a drag on a zone does not scroll the screen. */
const DRAG_START_DISTANCE = 4;
const HANDLE_SIZE = 26;

interface EditableFloorMapProps {
  zones: Zones;
  selectedZoneId: string | undefined;
  onSelectZone(zoneId: string): void;
  /** Called when a drag ends, also over another zone. */
  onDropZone(zoneId: string, zone: Zone): void;
}

/** Dragging a zone moves it, and dragging the selected zone's corner resizes it. Both snap to the grid. */
export function EditableFloorMap({
  zones,
  selectedZoneId,
  onSelectZone,
  onDropZone,
}: EditableFloorMapProps) {
  const palette = usePalette();
  const [drag, setDrag] = useState<{ zoneId: string; zone: Zone }>();
  const displayedZones = drag ? { ...zones, [drag.zoneId]: drag.zone } : zones;

  function getAppearance(zoneId: string): ZoneAppearance {
    if (zoneId !== selectedZoneId) return { tone: 'info' };
    const isBlocked = drag && !canPlaceZone(zones, drag.zone, drag.zoneId);
    return { tone: isBlocked ? 'danger' : 'accent', isSelected: true };
  }

  function createDragGesture(zoneId: string, transform: ZoneTransform, cell: CellSize) {
    const zone = zones[zoneId];
    const gesture = Gesture.Pan().runOnJS(true).minDistance(DRAG_START_DISTANCE);
    if (!zone) return gesture;
    const getDraggedZone = (event: { translationX: number; translationY: number }) =>
      transformZone(zone, transform, {
        dx: Math.round(event.translationX / cell.width),
        dy: Math.round(event.translationY / cell.height),
      });
    return gesture
      .onStart(() => onSelectZone(zoneId))
      .onUpdate((event) => setDrag({ zoneId, zone: getDraggedZone(event) }))
      .onEnd((event, isCompleted) => isCompleted && onDropZone(zoneId, getDraggedZone(event)))
      .onFinalize(() => setDrag(undefined));
  }

  function renderResizeHandle(zoneId: string, cell: CellSize) {
    const zone = displayedZones[zoneId];
    if (!zone) return null;
    const { left, top, width, height } = getZoneFrame(zone, cell);
    return (
      <GestureDetector gesture={createDragGesture(zoneId, 'resize', cell)}>
        <View
          aria-hidden
          collapsable={false}
          testID="zone-resize-handle"
          style={[styles.handleTarget, { left: left + width, top: top + height }]}
        >
          <View style={[styles.handle, { backgroundColor: palette.primary }]}>
            <Icon name="arrow-top-left-bottom-right" size={16} color="onPrimary" />
          </View>
        </View>
      </GestureDetector>
    );
  }

  return (
    <FloorGrid
      zones={displayedZones}
      getAppearance={getAppearance}
      renderOverlay={(cell) => (
        <>
          {/* The order follows the saved positions, because reordering a view would end its drag. */}
          {listZones(zones).map(({ id, ...savedZone }) => {
            const zone = displayedZones[id] ?? savedZone;
            return (
              <GestureDetector key={id} gesture={createDragGesture(id, 'move', cell)}>
                <View collapsable={false} style={[styles.zone, getZoneFrame(zone, cell)]}>
                  <Touchable
                    aria-label={zone.name}
                    aria-selected={id === selectedZoneId}
                    onPress={() => onSelectZone(id)}
                    style={styles.fill}
                  >
                    <ZoneLabel zone={zone} appearance={getAppearance(id)} />
                  </Touchable>
                </View>
              </GestureDetector>
            );
          })}
          {selectedZoneId ? renderResizeHandle(selectedZoneId, cell) : null}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  zone: { position: 'absolute' },
  handleTarget: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginLeft: -TOUCH_TARGET_SIZE / 2 - 4,
    marginTop: -TOUCH_TARGET_SIZE / 2 - 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
