import { z } from 'zod';

import { applyZoneEdits, isValidZoneLayout, zoneEditsSchema } from './floorPlan';
import { getMissingProductReasons } from './missingProducts';
import { idSchema } from '../core/fieldSchemas';
import { defineItemType } from '../definitions/itemType';
import { createDocument, deleteDocument, updateDocument } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import {
  FLOOR_PLAN_ID,
  floorPlanTemplateSchema,
  zoneSchema,
  type Zones,
} from '../shapes/floorPlan';

export const MAX_ZONE_ASSIGNMENT_COUNT = 400;

export const FLOOR_PLAN_ACCESS = { permission: 'manageInventory', feature: 'floorPlan' } as const;

export const getZones = (documents: DocumentReader): Zones =>
  documents.getDocument('floorPlans', FLOOR_PLAN_ID)?.zones ?? {};

export const floorPlanCreate = defineItemType({
  payloadSchema: z.object({
    template: floorPlanTemplateSchema,
    zones: z.record(idSchema, zoneSchema).refine(isValidZoneLayout),
  }),
  access: FLOOR_PLAN_ACCESS,
  getRejection: (_item, documents) =>
    documents.getDocument('floorPlans', FLOOR_PLAN_ID) ? 'floor_plan_exists' : undefined,
  getChanges: ({ payload }) => [createDocument('floorPlans', FLOOR_PLAN_ID, payload)],
});

export const floorPlanUpdate = defineItemType({
  payloadSchema: z.object({ zones: zoneEditsSchema }),
  access: FLOOR_PLAN_ACCESS,
  getRejection({ payload }, documents) {
    const plan = documents.getDocument('floorPlans', FLOOR_PLAN_ID);
    if (!plan) return 'not_found';
    return isValidZoneLayout(applyZoneEdits(plan.zones, payload.zones))
      ? undefined
      : 'zones_overlap';
  },
  getChanges: ({ payload }) => [
    updateDocument('floorPlans', FLOOR_PLAN_ID, (plan) => ({
      zones: applyZoneEdits(plan.zones, payload.zones),
    })),
  ],
});

export const floorPlanDelete = defineItemType({
  payloadSchema: z.object({}),
  access: FLOOR_PLAN_ACCESS,
  getChanges: () => [deleteDocument('floorPlans', FLOOR_PLAN_ID)],
});

/** `entityId` is the zone id. */
export const zoneAssignmentUpdate = defineItemType({
  payloadSchema: z.object({
    productIds: z.array(idSchema).min(1).max(MAX_ZONE_ASSIGNMENT_COUNT),
    isAssigned: z.boolean(),
  }),
  access: FLOOR_PLAN_ACCESS,
  getRejection: (item, documents) =>
    item.entityId in getZones(documents) ? undefined : 'zone_deleted',
  getReviewReasons: ({ payload }, documents) =>
    getMissingProductReasons(payload.productIds, documents),
  getChanges: ({ entityId: zoneId, payload: { productIds, isAssigned } }) =>
    productIds.map((productId) =>
      updateDocument('products', productId, ({ zoneIds }) => {
        if (zoneIds.includes(zoneId) === isAssigned) return undefined;
        return {
          zoneIds: isAssigned ? [...zoneIds, zoneId] : zoneIds.filter((id) => id !== zoneId),
        };
      }),
    ),
});
