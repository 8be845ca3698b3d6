import { billingMigration } from './billing';
import { checkoutMigration } from './checkout';
import { invoicesMigration } from './invoices';
import { picturesMigration } from './pictures';
import { purchasingMigration } from './purchasing';
import { reportsMigration } from './reports';
import { salesMigration } from './sales';
import { shiftsMigration } from './shifts';
import { startingStockMigration } from './startingStock';
import { taxRatesMigration } from './taxRates';
import { teamMigration } from './team';

/** From format 1 to format 2, one entry for each area. */
export const V2_MIGRATIONS = [
  billingMigration,
  checkoutMigration,
  invoicesMigration,
  picturesMigration,
  purchasingMigration,
  reportsMigration,
  salesMigration,
  shiftsMigration,
  startingStockMigration,
  taxRatesMigration,
  teamMigration,
];
