import type { Migration } from '../migration';

interface SummaryV1 {
  /** Its only key is the summary's hour. */
  hours: Record<string, unknown>;
}

export const salesMigration: Migration = {
  documents: {
    salesSummaries: ({ hours, ...summary }: SummaryV1) => ({
      ...summary,
      hour: Object.keys(hours)[0],
    }),
  },
};
