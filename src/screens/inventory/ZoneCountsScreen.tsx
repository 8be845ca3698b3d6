import { WHOLE_STORE_KEY } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useFloorPlan } from '@/hooks/inventory/useFloorPlan';
import { useScanFeedback } from '@/hooks/inventory/useScanFeedback';
import { useCountDraft, useZoneCountStatus } from '@/hooks/inventory/useZoneCount';
import { useTranslation } from '@/i18n/useTranslation';

import { ActiveZoneCount } from './ActiveZoneCount';
import { CountFloorMap } from './CountFloorMap';
import { ListPlaceholder } from './ListPlaceholder';
import { SyncBadge } from '../shared/SyncBadge';

export function ZoneCountsScreen() {
  const { t } = useTranslation();
  const { zones } = useFloorPlan();
  const { reportFailure } = useScanFeedback();
  const isLoaded = useCountDraft((state) => state.isLoaded);
  const zoneKey = useCountDraft((state) => state.activeZoneKey);
  const saveSelection = useCountDraft((state) => state.selectZone);
  const selectZone = (selectedKey: string | null) => reportFailure(saveSelection(selectedKey));

  if (zoneKey && (zoneKey === WHOLE_STORE_KEY || zoneKey in zones))
    return <ActiveZoneCount key={zoneKey} zoneKey={zoneKey} onSelectZone={selectZone} />;
  return (
    <Screen title={t('navigation.routes.ZoneCounts')} headerRight={<SyncBadge />}>
      {isLoaded ? <ZonePicker onSelectZone={selectZone} /> : <SkeletonRows />}
    </Screen>
  );
}

function ZonePicker({ onSelectZone }: { onSelectZone(zoneKey: string): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPlan } = useFloorPlan();
  const isCountingStore = useZoneCountStatus()(WHOLE_STORE_KEY) === 'counting';
  const openPlan = () => navigation.navigate('FloorPlan');
  return (
    <>
      {hasPlan ? (
        <Section
          title={t('inventory.count.pickZone')}
          action={
            <Badge
              tone="accent"
              icon="floor-plan"
              label={t('inventory.count.openPlan')}
              onPress={openPlan}
            />
          }
        >
          <CountFloorMap onSelectZone={onSelectZone} />
        </Section>
      ) : (
        <ListPlaceholder>
          <EmptyState
            icon="floor-plan"
            title={t('inventory.count.noPlanTitle')}
            message={t('inventory.count.noPlanMessage')}
          >
            <Button label={t('inventory.count.drawPlan')} onPress={openPlan} />
          </EmptyState>
        </ListPlaceholder>
      )}
      <RowGroup>
        <ListRow
          hasChevron
          title={t('inventory.count.wholeStore')}
          subtitle={t('inventory.count.wholeStoreHint')}
          leading={<IconTile icon="storefront-outline" tone="info" />}
          trailing={
            isCountingStore && <Badge tone="accent" label={t('inventory.count.status.counting')} />
          }
          onPress={() => onSelectZone(WHOLE_STORE_KEY)}
        />
        <ListRow
          hasChevron
          title={t('inventory.history.title')}
          leading={<IconTile icon="history" tone="neutral" />}
          onPress={() => navigation.navigate('CountHistory')}
        />
      </RowGroup>
    </>
  );
}
