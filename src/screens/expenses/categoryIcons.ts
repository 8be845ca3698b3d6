import type { ExpenseCategory } from '@marchante/domain';

import type { IconName } from '@/theme/icons';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  rent: 'home-outline',
  utilities: 'lightning-bolt-outline',
  wages: 'account-cash-outline',
  transport: 'gas-station-outline',
  supplies: 'shopping-outline',
  maintenance: 'wrench-outline',
  fees: 'bank-outline',
  other: 'receipt-text-outline',
};
