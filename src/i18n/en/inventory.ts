import type { inventory as spanish } from '../es/inventory';

export const inventory: typeof spanish = {
  "boxes_one": "{{count}} box",
  "boxes_other": "{{count}} boxes",
  "productCount_one": "{{count}} product",
  "productCount_other": "{{count}} products",
  "differenceCount_one": "{{count}} difference",
  "differenceCount_other": "{{count}} differences",
  "units": {
    "piece": "pcs",
    "kg": "kg"
  },
  "quantity": "Quantity",
  "note": "Note (optional)",
  "stockValue": "Value at cost",
  "alsoIn": "Also in {{zoneNames}}",
  "untracked": "{{name}} does not track stock.",
  "missingDocument": "This no longer exists",
  "levels": {
    "low": "Low",
    "out": "Sold out",
    "negative": "Negative"
  },
  "list": {
    "filters": {
      "low": "Low · {{total}}",
      "out": "Sold out · {{total}}",
      "negative": "Negative · {{total}}"
    },
    "none": {
      "low": "Nothing is running low",
      "out": "Nothing is sold out",
      "negative": "Nothing is negative"
    },
    "missingCost_one": "Excludes {{count}} product without a cost.",
    "missingCost_other": "Excludes {{count}} products without a cost.",
    "emptyTitle": "No products yet",
    "emptyMessage": "The stock of everything added under Products shows here.",
    "addProduct": "Add product"
  },
  "product": {
    "stock": "Stock",
    "location": "Location",
    "minimum": "Minimum",
    "lastCount": "Last count",
    "neverCounted": "Never",
    "cost": {
      "piece": "Cost per piece",
      "kg": "Cost per kilo"
    },
    "negativeHint": "More was sold than was recorded. Count it to correct this.",
    "movements": "Movements",
    "noMovements": "No recent movements",
    "loadOlder": "Show older",
    "counted": "Counted {{quantity}}",
    "count": "Count",
    "countHint": "How much is there in the whole store?",
    "adjust": "Adjust"
  },
  "movementReasons": {
    "initial": "Starting stock",
    "sale": "Sale",
    "void": "Voided sale",
    "return": "Return",
    "count": "Count",
    "receive": "Purchase",
    "adjust": "Adjustment"
  },
  "adjustmentReasons": {
    "waste": "Waste",
    "expiry": "Expiry",
    "theft": "Theft",
    "ownUse": "Own use",
    "correction": "Correction"
  },
  "adjustment": {
    "title": "Adjust stock",
    "reason": "Reason",
    "decrease": "Subtract",
    "increase": "Add",
    "before": "In stock",
    "after": "After the adjustment",
    "save": "Save adjustment",
    "saved": "Adjustment saved"
  },
  "templates": {
    "table": {
      "name": "Table or stand",
      "description": "For a street market or a stall."
    },
    "shop": {
      "name": "Small shop",
      "description": "Shelves, fridges, an aisle and the counter."
    },
    "shop_storeroom": {
      "name": "Shop with storeroom",
      "description": "With a separate room for stock."
    }
  },
  "templateZones": {
    "tableLeft": "Left",
    "tableCenter": "Centre",
    "tableRight": "Right",
    "crates": "Crates",
    "storeroom": "Storeroom",
    "backShelf": "Back shelf",
    "fridges": "Fridges",
    "aisle": "Aisle 1",
    "sideShelf": "Shelf",
    "counter": "Counter"
  },
  "plan": {
    "templateHint": "Pick the one most like your store. You can move and rename the zones afterwards.",
    "useTemplate": "Use this plan",
    "search": "Where is…?",
    "here": "Here",
    "noZone": "No zone",
    "zones": "Zones",
    "productCountShort": "{{total}} prod.",
    "unassigned_one": "{{count}} product has no zone yet. Tap a zone to add it.",
    "unassigned_other": "{{count}} products have no zone yet. Tap a zone to add them."
  },
  "editor": {
    "title": "Edit plan",
    "save": "Save plan",
    "hint": "Drag a zone to move it, or tap it to change its size and name.",
    "newZone": "New zone",
    "zoneName": "Zone name",
    "zoneNameExample": "Aisle 2",
    "isStoreroom": "It is a storeroom",
    "isStoreroomHint": "Deliveries arrive here, and customers take nothing from it.",
    "rename": "Rename",
    "deleteZone": "Delete zone",
    "deleteZoneTitle": "Delete {{name}}?",
    "deleteZoneMessage": "Its products keep their stock. A count of this zone that is not yet applied is lost.",
    "overlap": "Zones cannot overlap.",
    "full": "There is no room for another zone. Shrink or delete one.",
    "reset": "Start with another plan",
    "resetTitle": "Delete this plan?",
    "resetMessage": "The zones and the product locations are deleted. Stock does not change.",
    "move": {
      "label": "Move",
      "left": "Move left",
      "right": "Move right",
      "up": "Move up",
      "down": "Move down"
    },
    "resize": {
      "label": "Size",
      "left": "Narrower",
      "right": "Wider",
      "up": "Shorter",
      "down": "Longer"
    }
  },
  "zone": {
    "emptyTitle": "No products here yet",
    "emptyMessage": "Search for them, scan them or add a whole category.",
    "addCategory": "Category",
    "addTo": "Add to {{name}}",
    "remove": "Remove {{name}} from the zone",
    "added_one": "Added {{name}}",
    "added_other": "Added {{count}} products",
    "removed": "Removed {{name}}",
    "alreadyAdded_one": "It is already in this zone",
    "alreadyAdded_other": "They are already in this zone"
  },
  "count": {
    "pickZone": "Tap the zone to count",
    "openPlan": "Plan",
    "noPlanTitle": "Count zone by zone",
    "noPlanMessage": "Draw your store and count one shelf at a time while you keep selling.",
    "drawPlan": "Draw the plan",
    "wholeStore": "Whole store",
    "wholeStoreHint": "Enter the total of each product",
    "deletedZone": "Deleted zone",
    "status": {
      "counting": "Counting",
      "counted": "Counted"
    },
    "progress": "{{name}} · {{counted}} of {{total}}",
    "closeCamera": "Close camera",
    "changeZone": "Change zone",
    "searchTitle": "Count a product",
    "emptyMessage": "Scan or search for what you find, and it joins this zone.",
    "system": "System: {{quantity}}",
    "equal": "Equal",
    "missingZones": "{{zoneNames}} still to count",
    "totalWith": "With {{zoneNames}}: {{quantity}}",
    "superseded": "There is a newer count",
    "keypadHint": "How much is here?",
    "soFar": "{{quantity}} so far. Enter the new total.",
    "record": "Record",
    "leaveUncounted": "Leave uncounted",
    "reviewDifferences_one": "Review {{count}} difference",
    "reviewDifferences_other": "Review {{count}} differences",
    "discard": "Discard count",
    "discardTitle": "Discard the count of {{name}}?",
    "discardMessage": "What you recorded is deleted. Stock does not change.",
    "discardConfirm": "Discard"
  },
  "review": {
    "title": "Review count",
    "counted": "Counted",
    "differences": "Differences",
    "shortage": "Short, at cost",
    "surplus": "Over, at cost",
    "noDifferences": "No differences",
    "systemAndCounted": "System: {{system}} · Counted: {{counted}}",
    "uncounted_one": "{{count}} product was not counted. Its stock does not change.",
    "uncounted_other": "{{count}} products were not counted. Their stock does not change.",
    "pending_one": "{{count}} product is also in {{zoneNames}}. It is adjusted if you count it there within 24 hours.",
    "pending_other": "{{count}} products are also in {{zoneNames}}. They are adjusted if you count them there within 24 hours.",
    "superseded_one": "{{count}} product has a newer count and does not change.",
    "superseded_other": "{{count}} products have a newer count and do not change.",
    "apply": "Apply count",
    "applied": "Count applied"
  },
  "history": {
    "title": "Past counts",
    "emptyTitle": "No recent counts",
    "emptyMessage": "After you apply one, its differences show here."
  },
  "errors": {
    "floor_plan_exists": "Someone else already created the floor plan.",
    "zones_overlap": "Someone else changed the plan, and two zones would overlap. Open it again.",
    "zone_deleted": "That zone is no longer on the plan.",
    "count_expired": "This count is more than 7 days old. Count again.",
    "count_too_long": "5,000 products are not yet applied. Apply the count and continue.",
    "count_quantity_too_large": "A count cannot exceed 999,999.",
    "reason_required": "Choose the reason.",
    "quantity_not_positive": "Enter a quantity above 0.",
    "quantity_not_whole": "Enter a whole number."
  },
  "itemTypes": {
    "stockAdjustment.create": "Stock adjustment",
    "count.create": "Count",
    "floorPlan.create": "New floor plan",
    "floorPlan.update": "Floor plan change",
    "floorPlan.delete": "Floor plan deletion",
    "zoneAssignment.update": "Products of a zone"
  }
};
