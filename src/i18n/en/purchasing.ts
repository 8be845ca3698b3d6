import type { purchasing as spanish } from '../es/purchasing';

export const purchasing: typeof spanish = {
  "supplier": "Supplier",
  "noSupplier": "No supplier",
  "statuses": {
    "draft": "Draft",
    "sent": "Sent",
    "received": "Received"
  },
  "list": {
    "filters": {
      "draft": "Drafts",
      "sent": "To receive",
      "received": "Received"
    },
    "newOrder": "Order",
    "receiveWithoutOrder": "Receive without an order",
    "receiveHint": "When a delivery truck comes",
    "suggestHint": "From low stock and recent sales",
    "emptyTitle": "No orders yet",
    "emptyMessage": "Build one and send it by WhatsApp or e-mail.",
    "noneInFilter": "No orders here"
  },
  "editor": {
    "newTitle": "New order",
    "editTitle": "Edit order",
    "note": "Note for the supplier (optional)",
    "save": "Save order",
    "suggest": "Suggest an order",
    "suggestShort": "Suggest",
    "suggested_one": "Added {{count}} product",
    "suggested_other": "Added {{count}} products",
    "nothingToSuggest": "Nothing else is running low."
  },
  "lines": {
    "add": "Add product",
    "emptyTitle": "No products yet",
    "emptyMessage": "Search for them by name or scan them.",
    "limit": "The limit is {{limit}} products. Save, and continue in another order.",
    "removed": "Removed {{name}}",
    "edit": "Edit {{name}}",
    "presentation": "Presentation",
    "unitCost": "Cost per {{label}}",
    "noCost": "No cost",
    "ordered": "Ordered: {{quantity}}"
  },
  "order": {
    "title": "Order",
    "ticketTitle": "Order from {{storeName}}",
    "receiptTitle": "Goods received",
    "notDelivered": "Not delivered",
    "paidFromDrawer": "Paid from the drawer",
    "missingCosts": "The total excludes products without a cost.",
    "draftNotice": "Not yet sent to the supplier.",
    "sentNotice": "{{time}}. Receive it when it arrives.",
    "receivedNotice": "{{time}}. It is already in stock.",
    "send": "Send order",
    "resend": "Send again",
    "receive": "Receive goods",
    "whatsApp": "WhatsApp",
    "email": "E-mail",
    "chooseContact": "Choose the contact in WhatsApp",
    "chooseAddress": "Enter the address in your mail app",
    "shareHint": "With any other app",
    "delete": "Delete order",
    "deleteTitle": "Delete this order?",
    "deleteMessage": "If you already sent it, tell the supplier."
  },
  "receipt": {
    "hint": "Correct the quantities and costs to match what arrived.",
    "payFromDrawer": "Pay from the drawer",
    "payHint": "Recorded as a cash out.",
    "noShift": "Open your register to pay with its cash.",
    "paymentReason": "Supplier payment",
    "confirm": "Receive",
    "saved": "Goods received"
  },
  "suppliers": {
    "newTitle": "New supplier",
    "editTitle": "Edit supplier",
    "search": "Search suppliers",
    "active": "Active",
    "archived": "Archived",
    "noContact": "No phone or e-mail",
    "emptyTitle": "No suppliers yet",
    "emptyMessage": "Save their WhatsApp or e-mail to send them orders.",
    "name": "Name",
    "phoneNumber": "WhatsApp (optional)",
    "email": "E-mail (optional)",
    "noteExample": "Comes on Tuesdays",
    "archive": "Archive supplier",
    "restore": "Reactivate",
    "archivedToast": "Archived {{name}}"
  },
  "errors": {
    "order_already_received": "Another phone already received this order. Stock rose only once.",
    "paid_order_already_received": "Another phone already received this order. If you took cash, record it as a cash out.",
    "order_not_editable": "This order is already received and cannot change.",
    "order_line_too_large": "A line cannot exceed 999,999 pieces or kilos.",
    "order_link_failed": "No app can open the order. Use “Share”."
  },
  "itemTypes": {
    "supplier.create": "New supplier",
    "supplier.update": "Supplier change",
    "purchaseOrder.create": "New order",
    "purchaseOrder.update": "Order change",
    "purchaseOrder.delete": "Order deletion",
    "orderDispatch.create": "Order sent",
    "goodsReceipt.create": "Goods received"
  }
};
