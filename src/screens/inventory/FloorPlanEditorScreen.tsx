import {
  canPlaceZone,
  findFreeZoneBounds,
  getZoneEdits,
  type Zone,
  type ZoneDetails,
} from '@marchante/domain';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { useServices } from '@/hooks/appContext';
import { useFloorPlan, useFloorPlanActions } from '@/hooks/inventory/useFloorPlan';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useTranslation } from '@/i18n/useTranslation';

import { EditableFloorMap } from './EditableFloorMap';
import { ZoneControls } from './ZoneControls';
import { ZoneDetailsSheet } from './ZoneDetailsSheet';

export function FloorPlanEditorScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { device } = useServices();
  const { showToast, askConfirmation } = useFeedback();
  const { saveZones, deletePlan } = useFloorPlanActions();
  const [initialZones] = useState(useFloorPlan().zones);
  const [zones, setZones] = useState(initialZones);
  const [selectedZoneId, setSelectedZoneId] = useState<string>();
  /** The zone whose details sheet is open. A new zone joins the plan when the sheet is saved. */
  const [editing, setEditing] = useState<{ zoneId: string; zone: Zone }>();
  const selectedZone = selectedZoneId ? zones[selectedZoneId] : undefined;
  const hasChanges = Object.keys(getZoneEdits(initialZones, zones)).length > 0;
  const { allowLeaving } = useDiscardGuard(hasChanges);

  function closeEditor(): void {
    allowLeaving();
    closeScreen();
  }

  function placeZone(zoneId: string, zone: Zone): void {
    if (canPlaceZone(zones, zone, zoneId)) return setZones({ ...zones, [zoneId]: zone });
    device.vibrate('error');
    showToast({ message: t('inventory.editor.overlap') });
  }

  function addZone(): void {
    const bounds = findFreeZoneBounds(zones);
    if (!bounds) return showToast({ message: t('inventory.editor.full') });
    setEditing({ zoneId: device.createId(), zone: { ...bounds, name: '', isStoreroom: false } });
  }

  function saveDetails(details: ZoneDetails): void {
    if (!editing) return;
    placeZone(editing.zoneId, { ...editing.zone, ...details });
    setSelectedZoneId(editing.zoneId);
    setEditing(undefined);
  }

  async function deleteZone(zoneId: string, { name }: Zone): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('inventory.editor.deleteZoneTitle', { name }),
      message: t('inventory.editor.deleteZoneMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      setZones(Object.fromEntries(Object.entries(zones).filter(([id]) => id !== zoneId)));
  }

  const save = useAction(async () => {
    if (hasChanges) await saveZones(initialZones, zones);
    closeEditor();
  });

  const resetPlan = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('inventory.editor.resetTitle'),
      message: t('inventory.editor.resetMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePlan();
    closeEditor();
  });

  return (
    <Screen
      title={t('inventory.editor.title')}
      headerRight={
        <Badge tone="accent" icon="plus" label={t('inventory.editor.newZone')} onPress={addZone} />
      }
      footer={
        <Button label={t('inventory.editor.save')} isLoading={save.isRunning} onPress={save.run} />
      }
    >
      <EditableFloorMap
        zones={zones}
        selectedZoneId={selectedZoneId}
        onSelectZone={setSelectedZoneId}
        onDropZone={placeZone}
      />
      {selectedZoneId && selectedZone ? (
        <ZoneControls
          zones={zones}
          zoneId={selectedZoneId}
          onChange={(zone) => placeZone(selectedZoneId, zone)}
          onRename={() => setEditing({ zoneId: selectedZoneId, zone: selectedZone })}
          onDelete={() => void deleteZone(selectedZoneId, selectedZone)}
        />
      ) : (
        <Notice icon="gesture-tap" message={t('inventory.editor.hint')} />
      )}
      <Button variant="plain" label={t('inventory.editor.reset')} onPress={resetPlan.run} />
      {editing && (
        <ZoneDetailsSheet
          details={editing.zone}
          otherNames={Object.entries(zones).flatMap(([id, { name }]) =>
            id === editing.zoneId ? [] : name,
          )}
          onSave={saveDetails}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
