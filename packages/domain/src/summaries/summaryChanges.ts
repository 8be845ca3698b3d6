import { getStoreTimezone } from '../account/storeTime';
import { getLocalDateTime } from '../core/time';
import { sumCents, ZERO_CENTS } from '../core/units';
import { upsertDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { ItemHeader } from '../shapes/item';
import type { SalesSummary } from '../shapes/summaries';

export type SummaryKey = Pick<SalesSummary, 'businessDate' | 'memberId' | 'hour'>;

const EMPTY_TOTALS = { saleCount: 0, costCents: ZERO_CENTS, revenue: {}, products: {} };

export const getSummaryId = ({ businessDate, memberId, hour }: SummaryKey) =>
  `${businessDate}_${memberId}_${hour}`;

export const getStoreHour = (timestampMs: number, documents: DocumentReader) =>
  getLocalDateTime({ timestampMs, timezone: getStoreTimezone(documents) }).slice(11, 13);

/** The summary of the item's author and time. */
export function getItemSummaryKey(item: ItemHeader, documents: DocumentReader): SummaryKey {
  const dateTime = getLocalDateTime({
    timestampMs: item.createdAtMs,
    timezone: getStoreTimezone(documents),
  });
  return {
    businessDate: dateTime.slice(0, 10),
    memberId: item.authorId,
    hour: dateTime.slice(11, 13),
  };
}

/** Starts the summary when it is missing. */
export function updateSummary(
  key: SummaryKey,
  getFields: (summary: SalesSummary) => Partial<SalesSummary>,
): DocumentChange {
  const { businessDate, memberId, hour } = key;
  return upsertDocument('salesSummaries', getSummaryId(key), (current) => {
    const summary = current ?? { businessDate, memberId, hour, ...EMPTY_TOTALS };
    return { ...summary, ...getFields(summary) };
  });
}

export const addToSummaryField = (
  key: SummaryKey,
  field: 'keptLayawayCents' | 'laterReversalCents' | 'earlierSaleReversalCents' | 'lateCashCents',
  cents: number,
) => updateSummary(key, (summary) => ({ [field]: sumCents([summary[field] ?? 0, cents]) }));
