import {
  buildTemplateZones,
  FLOOR_PLAN_ID,
  getZoneEdits,
  groupProductsByZone,
  MAX_ZONE_ASSIGNMENT_COUNT,
  splitIntoChunks,
  type FloorPlanTemplate,
  type Zones,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { useWorkspace } from '../appContext';
import { useDocument } from '../useDocuments';
import { useInventoryProducts } from './useInventoryList';

const NO_ZONES: Zones = {};

export function useFloorPlan() {
  const plan = useDocument('floorPlans', FLOOR_PLAN_ID);
  return { hasPlan: plan !== undefined, zones: plan?.zones ?? NO_ZONES };
}

export function useZoneProducts() {
  const products = useInventoryProducts();
  const { zones } = useFloorPlan();
  return useMemo(() => ({ products, ...groupProductsByZone(products, zones) }), [products, zones]);
}

export function useFloorPlanActions() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { createId } = workspace.services.device;

  const buildZones = (template: FloorPlanTemplate) =>
    buildTemplateZones(template, {
      createId,
      getName: (name) => t(`inventory.templateZones.${name}`),
    });

  return {
    buildZones,
    createPlan: (template: FloorPlanTemplate) =>
      workspace.submit('floorPlan.create', createId(), { template, zones: buildZones(template) }),
    saveZones: (before: Zones, after: Zones) =>
      workspace.submit('floorPlan.update', createId(), { zones: getZoneEdits(before, after) }),
    deletePlan: () => workspace.submit('floorPlan.delete', createId(), {}),

    async setZoneAssignment(zoneId: string, allProductIds: string[], isAssigned: boolean) {
      for (const productIds of splitIntoChunks(allProductIds, MAX_ZONE_ASSIGNMENT_COUNT))
        await workspace.submit('zoneAssignment.update', zoneId, { productIds, isAssigned });
    },
  };
}
