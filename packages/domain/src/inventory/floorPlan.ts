import { z } from 'zod';

import { hasChangedFields, pickChangedFields } from '../core/changedFields';
import { idSchema } from '../core/fieldSchemas';
import {
  FLOOR_GRID_SIZE,
  MIN_ZONE_SIZE,
  zoneSchema,
  type Zone,
  type ZoneBounds,
  type Zones,
} from '../shapes/floorPlan';

const MAX_ZONE_COUNT = (FLOOR_GRID_SIZE / MIN_ZONE_SIZE) ** 2;

/** By zone id: the changed fields, all fields of a new zone, or null to delete it. */
export const zoneEditsSchema = z
  .record(idSchema, zoneSchema.partial().nullable())
  .refine((edits) => Object.keys(edits).length <= 2 * MAX_ZONE_COUNT);
export type ZoneEdits = z.infer<typeof zoneEditsSchema>;

const isOverlapping = (first: ZoneBounds, second: ZoneBounds) =>
  first.x < second.x + second.w &&
  second.x < first.x + first.w &&
  first.y < second.y + second.h &&
  second.y < first.y + first.h;

const fitsInGrid = ({ x, y, w, h }: ZoneBounds) =>
  Math.min(x, y) >= 0 &&
  Math.min(w, h) >= MIN_ZONE_SIZE &&
  Math.max(x + w, y + h) <= FLOOR_GRID_SIZE;

/** Whether `bounds` is inside the grid and clear of every zone other than `zoneId`. */
export function canPlaceZone(zones: Zones, bounds: ZoneBounds, zoneId?: string): boolean {
  return (
    fitsInGrid(bounds) &&
    Object.entries(zones).every(([id, zone]) => id === zoneId || !isOverlapping(zone, bounds))
  );
}

export const isValidZoneLayout = (zones: Zones) =>
  Object.entries(zones).every(([id, zone]) => canPlaceZone(zones, zone, id));

const NEW_ZONE_SIZES = [
  { w: 3, h: 3 },
  { w: 3, h: MIN_ZONE_SIZE },
  { w: MIN_ZONE_SIZE, h: MIN_ZONE_SIZE },
];

/** Returns free bounds for a new zone, or undefined when the plan is full. */
export function findFreeZoneBounds(zones: Zones): ZoneBounds | undefined {
  const cells = Array.from({ length: FLOOR_GRID_SIZE ** 2 }, (_, index) => ({
    x: index % FLOOR_GRID_SIZE,
    y: Math.floor(index / FLOOR_GRID_SIZE),
  }));
  return NEW_ZONE_SIZES.flatMap((size) => cells.map((cell) => ({ ...cell, ...size }))).find(
    (bounds) => canPlaceZone(zones, bounds),
  );
}

export type ZoneTransform = 'move' | 'resize';

export interface CellOffset {
  dx: number;
  dy: number;
}

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** Moves a zone, or its bottom right corner, by whole cells. The result stays inside the grid. */
export function transformZone(zone: Zone, transform: ZoneTransform, { dx, dy }: CellOffset): Zone {
  if (transform === 'move') {
    return {
      ...zone,
      x: clamp(zone.x + dx, 0, FLOOR_GRID_SIZE - zone.w),
      y: clamp(zone.y + dy, 0, FLOOR_GRID_SIZE - zone.h),
    };
  }
  return {
    ...zone,
    w: clamp(zone.w + dx, MIN_ZONE_SIZE, FLOOR_GRID_SIZE - zone.x),
    h: clamp(zone.h + dy, MIN_ZONE_SIZE, FLOOR_GRID_SIZE - zone.y),
  };
}

/**
 * One button press: the nearest free position in the direction of `step`, or undefined. A move passes
 * over other zones, so that the buttons reach every position that a drag can.
 */
export function stepZone(
  zones: Zones,
  zoneId: string,
  transform: ZoneTransform,
  step: CellOffset,
): Zone | undefined {
  const zone = zones[zoneId];
  if (!zone) return undefined;
  const maxStepCount = transform === 'move' ? FLOOR_GRID_SIZE : 1;
  return Array.from({ length: maxStepCount }, (_, index) =>
    transformZone(zone, transform, { dx: step.dx * (index + 1), dy: step.dy * (index + 1) }),
  ).find(
    (candidate) => hasChangedFields(zone, candidate) && canPlaceZone(zones, candidate, zoneId),
  );
}

export function getZoneEdits(before: Zones, after: Zones): ZoneEdits {
  const edits: ZoneEdits = {};
  for (const id of Object.keys(before)) if (!after[id]) edits[id] = null;
  for (const [id, zone] of Object.entries(after)) {
    const previous = before[id];
    if (!previous) edits[id] = zone;
    else if (hasChangedFields(previous, zone)) edits[id] = pickChangedFields(previous, zone);
  }
  return edits;
}

export function applyZoneEdits(current: Zones, edits: ZoneEdits): Zones {
  const zones = { ...current };
  for (const [id, edit] of Object.entries(edits)) {
    // An edit of a zone that another phone deleted is incomplete, and is dropped.
    const zone = edit && zoneSchema.safeParse({ ...current[id], ...edit }).data;
    if (zone) zones[id] = zone;
    else delete zones[id];
  }
  return zones;
}

/** Returns the zones with their ids, from the top left to the bottom right. */
export function listZones(zones: Zones): (Zone & { id: string })[] {
  return Object.entries(zones)
    .map(([id, zone]) => ({ ...zone, id }))
    .sort((first, second) => first.y - second.y || first.x - second.x);
}

/** Deleting a zone does not rewrite its products, so their `zoneIds` can name zones that are gone. */
export const getProductZoneIds = (product: { zoneIds: string[] }, zones: Zones) =>
  product.zoneIds.filter((zoneId) => zoneId in zones);

export const getZoneNames = (zoneIds: readonly string[], zones: Zones) =>
  zoneIds.flatMap((zoneId) => zones[zoneId]?.name ?? []);

/** Each list keeps the order of `products`. */
export function groupProductsByZone<Product extends { zoneIds: string[] }>(
  products: readonly Product[],
  zones: Zones,
) {
  const productsByZone = new Map(Object.keys(zones).map((zoneId) => [zoneId, [] as Product[]]));
  let unassignedCount = 0;
  for (const product of products) {
    const zoneIds = getProductZoneIds(product, zones);
    for (const zoneId of zoneIds) productsByZone.get(zoneId)?.push(product);
    if (zoneIds.length === 0) unassignedCount++;
  }
  return { productsByZone, unassignedCount };
}
