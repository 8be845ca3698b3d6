import type { ComponentType } from 'react';

import type { navigation } from '@/i18n/es/navigation';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tokens';

import { OpenFlagCountBadge, RejectedItemCountBadge } from '../team/ReviewCountBadges';

export type MenuRoute = keyof typeof navigation.routes;

interface MenuSection {
  name: keyof typeof navigation.sections;
  tone: Tone;
  entries: { route: MenuRoute; icon: IconName; StatusBadge?: ComponentType }[];
}

export const MENU_SECTIONS: MenuSection[] = [
  {
    name: 'sales',
    tone: 'accent',
    entries: [
      { route: 'Checkout', icon: 'cart-outline' },
      { route: 'Register', icon: 'cash-register' },
      { route: 'Customers', icon: 'account-multiple-outline' },
      { route: 'Layaways', icon: 'tag-heart-outline' },
      { route: 'SalesHistory', icon: 'receipt-text-outline' },
      { route: 'Reports', icon: 'chart-bar' },
      { route: 'Expenses', icon: 'cash-minus' },
      { route: 'AccountantExport', icon: 'file-table-outline' },
      { route: 'Invoices', icon: 'file-document-outline' },
      { route: 'Promotions', icon: 'sale-outline' },
      { route: 'PriceLists', icon: 'tag-multiple-outline' },
      { route: 'StorefrontSettings', icon: 'web' },
    ],
  },
  {
    name: 'goods',
    tone: 'info',
    entries: [
      { route: 'Catalog', icon: 'tag-outline' },
      { route: 'Inventory', icon: 'package-variant-closed' },
      { route: 'ZoneCounts', icon: 'clipboard-check-outline' },
      { route: 'FloorPlan', icon: 'floor-plan' },
      { route: 'PurchaseOrders', icon: 'truck-outline' },
      { route: 'Suppliers', icon: 'account-tie-outline' },
    ],
  },
  {
    name: 'store',
    tone: 'success',
    entries: [
      { route: 'Team', icon: 'account-group-outline' },
      { route: 'ReviewList', icon: 'flag-outline', StatusBadge: OpenFlagCountBadge },
      { route: 'RejectedItems', icon: 'alert-circle-outline', StatusBadge: RejectedItemCountBadge },
      { route: 'TerminalSettings', icon: 'contactless-payment' },
      { route: 'DataExport', icon: 'file-export-outline' },
      { route: 'Plan', icon: 'star-outline' },
      { route: 'PendingUploads', icon: 'cloud-upload-outline' },
      { route: 'Settings', icon: 'cog-outline' },
    ],
  },
];
