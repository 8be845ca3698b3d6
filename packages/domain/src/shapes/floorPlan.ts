import { z } from 'zod';

/** The id of the only document in `floorPlans`. */
export const FLOOR_PLAN_ID = 'current';
/** The plan is a square with this many cells on each side. */
export const FLOOR_GRID_SIZE = 12;
/** Two cells are a full touch target on a 360 dp screen. */
export const MIN_ZONE_SIZE = 2;

export const floorPlanTemplateSchema = z.enum(['table', 'shop', 'shop_storeroom']);
export type FloorPlanTemplate = z.infer<typeof floorPlanTemplateSchema>;

export const zoneDetailsSchema = z.object({
  name: z.string().trim().min(1, 'required').max(30, 'too_long'),
  /** Deliveries enter a storeroom, and sales leave from the other zones. */
  isStoreroom: z.boolean(),
});
export type ZoneDetails = z.infer<typeof zoneDetailsSchema>;

const coordinateSchema = z.int().min(0).max(FLOOR_GRID_SIZE);
const lengthSchema = coordinateSchema.min(MIN_ZONE_SIZE);

export const zoneSchema = zoneDetailsSchema.extend({
  x: coordinateSchema,
  y: coordinateSchema,
  w: lengthSchema,
  h: lengthSchema,
});
export type Zone = z.infer<typeof zoneSchema>;
export type ZoneBounds = Pick<Zone, 'x' | 'y' | 'w' | 'h'>;
/** By zone id. */
export type Zones = Record<string, Zone>;
