import { listZones, type Zones } from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/atoms/Touchable';

import { FloorGrid, getZoneFrame, ZoneLabel, type ZoneAppearance } from './FloorGrid';

interface FloorMapProps {
  zones: Zones;
  getAppearance(zoneId: string): ZoneAppearance;
  onPressZone(zoneId: string): void;
}

/** The floor plan with each zone as a button. */
export function FloorMap({ zones, getAppearance, onPressZone }: FloorMapProps) {
  return (
    <FloorGrid
      zones={zones}
      getAppearance={getAppearance}
      renderOverlay={(cell) =>
        listZones(zones).map((zone) => {
          const appearance = getAppearance(zone.id);
          return (
            <Touchable
              key={zone.id}
              aria-label={[zone.name, appearance.caption].filter(Boolean).join(', ')}
              aria-selected={appearance.isSelected}
              hitSlop={3}
              onPress={() => onPressZone(zone.id)}
              style={[styles.zone, getZoneFrame(zone, cell)]}
            >
              <ZoneLabel zone={zone} appearance={appearance} />
            </Touchable>
          );
        })
      }
    />
  );
}

const styles = StyleSheet.create({ zone: { position: 'absolute' } });
