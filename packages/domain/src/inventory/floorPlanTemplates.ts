import type { FloorPlanTemplate, ZoneBounds, Zones } from '../shapes/floorPlan';

export type TemplateZoneName =
  | 'tableLeft'
  | 'tableCenter'
  | 'tableRight'
  | 'crates'
  | 'storeroom'
  | 'backShelf'
  | 'fridges'
  | 'aisle'
  | 'sideShelf'
  | 'counter';

const TEMPLATE_ZONES: Record<FloorPlanTemplate, [TemplateZoneName, ZoneBounds][]> = {
  table: [
    ['tableLeft', { x: 0, y: 1, w: 4, h: 6 }],
    ['tableCenter', { x: 4, y: 1, w: 4, h: 6 }],
    ['tableRight', { x: 8, y: 1, w: 4, h: 6 }],
    ['crates', { x: 2, y: 8, w: 8, h: 3 }],
  ],
  shop: [
    ['backShelf', { x: 0, y: 0, w: 12, h: 2 }],
    ['fridges', { x: 0, y: 2, w: 3, h: 8 }],
    ['sideShelf', { x: 9, y: 2, w: 3, h: 7 }],
    ['aisle', { x: 4, y: 3, w: 4, h: 6 }],
    ['counter', { x: 4, y: 10, w: 8, h: 2 }],
  ],
  shop_storeroom: [
    ['storeroom', { x: 0, y: 0, w: 12, h: 3 }],
    ['fridges', { x: 0, y: 3, w: 3, h: 7 }],
    ['sideShelf', { x: 9, y: 3, w: 3, h: 6 }],
    ['aisle', { x: 4, y: 4, w: 4, h: 5 }],
    ['counter', { x: 4, y: 10, w: 8, h: 2 }],
  ],
};

export function buildTemplateZones(
  template: FloorPlanTemplate,
  { createId, getName }: { createId(): string; getName(name: TemplateZoneName): string },
): Zones {
  return Object.fromEntries(
    TEMPLATE_ZONES[template].map(([name, bounds]) => [
      createId(),
      { ...bounds, name: getName(name), isStoreroom: name === 'storeroom' },
    ]),
  );
}
