import { salesMigration } from './sales';
import { shiftsMigration } from './shifts';
import { teamMigration } from './team';

/** From format 1 to format 2, one entry for each area. */
export const V2_MIGRATIONS = [salesMigration, shiftsMigration, teamMigration];
