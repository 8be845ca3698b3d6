import { countCreate, productCountCreate } from './countItems';
import {
  floorPlanCreate,
  floorPlanDelete,
  floorPlanUpdate,
  zoneAssignmentUpdate,
} from './floorPlanItems';
import { stockAdjustmentCreate, wasteCreate } from './stockAdjustment';

export * from './averageCost';
export * from './countAdditions';
export * from './countItems';
export * from './countReview';
export * from './countRules';
export * from './floorPlan';
export * from './floorPlanItems';
export * from './floorPlanTemplates';
export * from './hiddenMovements';
export * from './lots';
export * from './movementHistory';
export * from './stockAdjustment';
export * from './stockChanges';
export * from './stockFigures';
export * from './unknownStock';

export const inventoryItemTypes = {
  'stockAdjustment.create': stockAdjustmentCreate,
  'waste.create': wasteCreate,
  'count.create': countCreate,
  'productCount.create': productCountCreate,
  'floorPlan.create': floorPlanCreate,
  'floorPlan.update': floorPlanUpdate,
  'floorPlan.delete': floorPlanDelete,
  'zoneAssignment.update': zoneAssignmentUpdate,
};
