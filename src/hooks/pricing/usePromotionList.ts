import {
  getPromotionStatus,
  matchesQuery,
  sortByName,
  type PromotionStatus,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo } from 'react';

import { useDocuments } from '../useDocuments';
import { useFormat } from '../useFormat';
import { useTargetDescription, type TargetDescription } from './useTargetDescription';

export interface PromotionListEntry extends TargetDescription {
  promotion: StoreDocument<'promotions'>;
  status: PromotionStatus;
}

const STATUS_ORDER: PromotionStatus[] = ['running', 'upcoming', 'ended'];

/** The promotions whose target matches `query`, by status and then by name. */
export function usePromotionList(query: string) {
  const promotions = useDocuments('promotions');
  const describeTarget = useTargetDescription();
  const today = useFormat().getToday();
  const entries = useMemo(() => {
    const sortedEntries = sortByName(
      promotions
        .filter(({ removedAtMs }) => removedAtMs === null)
        .map((promotion): PromotionListEntry => ({
          ...describeTarget(promotion.target),
          promotion,
          status: getPromotionStatus(promotion, today),
        })),
    );
    return STATUS_ORDER.flatMap((status) =>
      sortedEntries.filter((entry) => entry.status === status),
    );
  }, [promotions, describeTarget, today]);
  return {
    entries: entries.filter(({ name }) => matchesQuery(name, query)),
    totalCount: entries.length,
  };
}
