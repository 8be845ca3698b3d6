import { addCentsByMethod, type CentsByMethod } from './payments';
import type { SaleLine } from './saleLines';
import { sumCents, sumMilli, type Cents } from '../core/units';
import { upsertDocument, type DocumentChange } from '../documents/changes';

interface SalesSummaryDelta {
  businessDate: string;
  memberId: string;
  saleCount: number;
  costCents: Cents;
  revenue: CentsByMethod;
  lines: Pick<SaleLine, 'productId' | 'baseQuantityMilli' | 'totalCents'>[];
}

export function addToSalesSummary({
  businessDate,
  memberId,
  ...delta
}: SalesSummaryDelta): DocumentChange {
  return upsertDocument('salesSummaries', `${businessDate}_${memberId}`, (summary) => {
    const products = { ...summary?.products };
    for (const { productId, baseQuantityMilli, totalCents } of delta.lines) {
      if (!productId) continue;
      products[productId] = {
        baseQuantityMilli: sumMilli([
          products[productId]?.baseQuantityMilli ?? 0,
          baseQuantityMilli,
        ]),
        revenueCents: sumCents([products[productId]?.revenueCents ?? 0, totalCents]),
      };
    }
    return {
      businessDate,
      memberId,
      saleCount: (summary?.saleCount ?? 0) + delta.saleCount,
      costCents: sumCents([summary?.costCents ?? 0, delta.costCents]),
      revenue: addCentsByMethod(summary?.revenue ?? {}, delta.revenue),
      products,
    };
  });
}
