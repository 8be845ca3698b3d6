import { useFloorPlan, useZoneProducts } from '@/hooks/inventory/useFloorPlan';
import { useZoneCountStatus } from '@/hooks/inventory/useZoneCount';
import { useTranslation } from '@/i18n/useTranslation';

import type { ZoneAppearance } from './FloorGrid';
import { FloorMap } from './FloorMap';

const STATUS_TONES = {
  counting: 'accent',
  pending: 'warning',
  missing: 'warning',
  counted: 'success',
} as const;

interface CountFloorMapProps {
  activeZoneKey?: string;
  onSelectZone(zoneId: string): void;
}

/** The floor plan, coloured by how far each zone's count has come. */
export function CountFloorMap({ activeZoneKey, onSelectZone }: CountFloorMapProps) {
  const { t } = useTranslation();
  const { zones } = useFloorPlan();
  const { productsByZone } = useZoneProducts();
  const getStatus = useZoneCountStatus();

  function getAppearance(zoneId: string): ZoneAppearance {
    const isSelected = zoneId === activeZoneKey;
    const status = isSelected ? 'counting' : getStatus(zoneId);
    if (status === 'uncounted') {
      const total = productsByZone.get(zoneId)?.length ?? 0;
      return { tone: 'info', caption: t('inventory.plan.productCountShort', { total }) };
    }
    return {
      isSelected,
      tone: STATUS_TONES[status],
      caption: t(`inventory.count.status.${status}`),
    };
  }

  return <FloorMap zones={zones} getAppearance={getAppearance} onPressZone={onSelectZone} />;
}
