import type { Migration } from '../migration';

export const teamMigration: Migration = {
  documents: {
    // The default comes first, because closing a member's sessions patches the field into a format 1 document.
    members: (member: object) => ({ minClaimsVersion: 1, ...member }),
  },
};
