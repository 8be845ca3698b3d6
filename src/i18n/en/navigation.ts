import type { navigation as spanish } from '../es/navigation';

export const navigation: typeof spanish = {
  sections: {
    sales: 'Sales',
    goods: 'Stock',
    store: 'Your store',
  },
  routes: {
    Checkout: 'Sell',
    Catalog: 'Products',
    Register: 'Register',
    Customers: 'Customers',
    More: 'More',
    Inventory: 'Inventory',
    ZoneCounts: 'Count',
    PurchaseOrders: 'Purchases',
    SalesHistory: 'Sales history',
    Reports: 'Reports',
    Invoices: 'Invoices',
    PriceLists: 'Price lists',
    StorefrontSettings: 'Online store',
    FloorPlan: 'Floor plan',
    Suppliers: 'Suppliers',
    Team: 'Team',
    ReviewList: 'To review',
    RejectedItems: 'Rejected changes',
    TerminalSettings: 'Card terminal',
    DataExport: 'Export data',
    Plan: 'Plan',
    PendingUploads: 'Pending uploads',
    Settings: 'Settings',
  },
};
