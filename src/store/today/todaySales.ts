import {
  compareWithPreviousWeek,
  getComparedDate,
  getLocalDateTime,
  sumSummaries,
} from '@marchante/domain';

import type { Workspace } from '../Workspace';

/** Reads only summaries, whose number does not grow with the number of sales. */
export function readTodaySales(workspace: Workspace) {
  const { documents, clock } = workspace;
  const { timezone } = workspace.getProfile();
  const localDateTime = getLocalDateTime({ timestampMs: clock.getTimeMs(), timezone });
  const today = localDateTime.slice(0, 10);
  const allSummaries = documents.getDocuments('salesSummaries');
  const summaries = allSummaries.filter(({ businessDate }) => businessDate === today);
  return {
    today,
    summaries,
    comparedDate: getComparedDate(today),
    totals: sumSummaries(summaries, documents),
    comparison: compareWithPreviousWeek(allSummaries, localDateTime),
  };
}

export type TodaySales = ReturnType<typeof readTodaySales>;
