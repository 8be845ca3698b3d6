import { randomUUID } from 'node:crypto';

import { addFloorPlan, assignProducts } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  findFreeZoneBounds,
  getZoneEdits,
  isValidZoneLayout,
  stepZone,
  transformZone,
} from './floorPlan';
import { getZones } from './floorPlanItems';
import { buildTemplateZones } from './floorPlanTemplates';
import { floorPlanTemplateSchema } from '../shapes/floorPlan';

const createZone = (x, y, w, h) => ({ name: 'Zona', isStoreroom: false, x, y, w, h });
const updateZones = (store, zones) => store.tryItem('floorPlan.update', randomUUID(), { zones });

test.each(floorPlanTemplateSchema.options)('the %s template has no overlaps', (template) => {
  const zones = buildTemplateZones(template, { createId: randomUUID, getName: String });

  expect(isValidZoneLayout(zones)).toBe(true);
});

test('a drag stops at the edge of the grid', () => {
  expect(transformZone(createZone(1, 1, 3, 3), 'move', { dx: 40, dy: -40 })).toMatchObject({
    x: 9,
    y: 0,
  });
});

test('a resize stops at the minimum size', () => {
  expect(transformZone(createZone(1, 1, 3, 3), 'resize', { dx: -9, dy: 1 })).toMatchObject({
    w: 2,
    h: 4,
  });
});

test('a move step passes over an adjacent zone', () => {
  const zones = { first: createZone(0, 0, 2, 2), second: createZone(2, 0, 3, 2) };

  expect(stepZone(zones, 'first', 'move', { dx: 1, dy: 0 }).x).toBe(5);
});

test('a resize step cannot enter an adjacent zone', () => {
  const zones = { first: createZone(0, 0, 2, 2), second: createZone(2, 0, 3, 2) };

  expect(stepZone(zones, 'first', 'resize', { dx: 1, dy: 0 })).toBeUndefined();
});

test('a new zone shrinks to fit the free cells', () => {
  const zones = { top: createZone(0, 0, 12, 10), bottom: createZone(0, 10, 10, 2) };

  expect(findFreeZoneBounds(zones)).toEqual({ x: 10, y: 10, w: 2, h: 2 });
});

test('a full plan has no bounds for a new zone', () => {
  expect(findFreeZoneBounds({ only: createZone(0, 0, 12, 11) })).toBeUndefined();
});

test('edits hold only the changed fields, new zones and deletions', () => {
  const zone = createZone(0, 0, 2, 2);
  const before = { unchanged: zone, moved: zone, deleted: zone };
  const after = { unchanged: zone, moved: { ...zone, x: 4 }, added: zone };

  expect(getZoneEdits(before, after)).toEqual({ moved: { x: 4 }, added: zone, deleted: null });
});

test('a rename and a move from two phones both survive', () => {
  const store = new MemoryStore();
  const { aisleId } = addFloorPlan(store);
  updateZones(store, { [aisleId]: { name: 'Dulces' } });
  updateZones(store, { [aisleId]: { x: 5 } });

  expect(getZones(store)[aisleId]).toMatchObject({ name: 'Dulces', x: 5 });
});

test('an edit that causes an overlap is rejected', () => {
  const store = new MemoryStore();
  const { aisleId } = addFloorPlan(store);

  expect(updateZones(store, { [aisleId]: { x: 0 } })).toBe('zones_overlap');
});

test('a second plan is rejected', () => {
  const store = new MemoryStore();
  addFloorPlan(store);

  expect(() => addFloorPlan(store)).toThrow('floor_plan_exists');
});

test('a new plan can follow a deleted one', () => {
  const store = new MemoryStore();
  addFloorPlan(store);
  store.applyItem('floorPlan.delete', randomUUID(), {});
  const zoneIds = addFloorPlan(store);

  expect(Object.keys(getZones(store))).toEqual(Object.values(zoneIds));
});

test('a product is assigned to each zone once', () => {
  const store = new MemoryStore();
  const { aisleId, storeroomId } = addFloorPlan(store);
  const product = store.addProduct();
  for (const zoneId of [aisleId, storeroomId, aisleId]) assignProducts(store, zoneId, [product]);

  expect(store.getDocument('products', product.id).zoneIds).toEqual([aisleId, storeroomId]);
});
