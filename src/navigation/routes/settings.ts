import { PrinterSettingsScreen } from '@/screens/printing/PrinterSettingsScreen';
import { AccountDeletionScreen } from '@/screens/settings/AccountDeletionScreen';
import { ReceiptSettingsScreen } from '@/screens/settings/ReceiptSettingsScreen';
import { ScaleSettingsScreen } from '@/screens/settings/ScaleSettingsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StoreDeletionScreen } from '@/screens/settings/StoreDeletionScreen';
import { StoreDetailsScreen } from '@/screens/settings/StoreDetailsScreen';

import type { RouteTable } from '../routeTable';

export interface SettingsParams {
  Settings: undefined;
  PrinterSettings: undefined;
  StoreDetails: undefined;
  ReceiptSettings: undefined;
  ScaleSettings: undefined;
  StoreDeletion: undefined;
  AccountDeletion: undefined;
}

export const settingsRoutes: RouteTable<SettingsParams> = {
  Settings: { component: SettingsScreen },
  PrinterSettings: { component: PrinterSettingsScreen },
  StoreDetails: { component: StoreDetailsScreen, permission: 'manageStore' },
  ReceiptSettings: { component: ReceiptSettingsScreen, permission: 'manageStore' },
  ScaleSettings: { component: ScaleSettingsScreen, permission: 'manageStore' },
  StoreDeletion: { component: StoreDeletionScreen, permission: 'manageStore' },
  AccountDeletion: { component: AccountDeletionScreen },
};
