import type { Migration } from '../migration';

interface ReviewFlagV1 {
  itemType: string;
  entityId: string;
}

function buildSummary({ itemType, entityId }: ReviewFlagV1) {
  if (itemType === 'sale.create') return { saleId: entityId };
  return itemType === 'shiftClose.create' ? { shiftId: entityId } : {};
}

export const teamMigration: Migration = {
  documents: {
    // The default comes first, because closing a member's sessions patches the field into a format 1 document.
    members: (member: object) => ({ minClaimsVersion: 1, ...member }),
    reviewFlags: (flag: ReviewFlagV1) => ({ ...flag, summary: buildSummary(flag) }),
  },
};
