import type { inventory as spanish } from '../es/inventory';

export const inventory: typeof spanish = {
  errors: {
    floor_plan_exists: 'Someone else already created the floor plan.',
    floor_plan_full: 'There is no room for another zone. Shrink or delete one.',
    zones_overlap: 'Two zones would overlap. Check the plan and arrange them again.',
    zone_deleted: 'That zone is no longer on the plan.',
    count_expired: 'This count is more than 7 days old. Count again.',
  },
  itemTypes: {
    'stockAdjustment.create': 'Stock adjustment',
    'count.create': 'Count',
    'floorPlan.create': 'New floor plan',
    'floorPlan.update': 'Floor plan change',
    'floorPlan.delete': 'Floor plan deletion',
    'zoneAssignment.update': 'Products of a zone',
  },
};
