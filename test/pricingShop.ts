import {
  buildCashPayment,
  buildSalesReport,
  calculateExpectedCash,
  DEFAULT_CASH_ROUNDING,
  getPeriod,
  summarizeShifts,
} from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addReturn } from '@dev/memory/reversals';

/** Pays `dueCents` from a large bill. */
export const buildRoundedCash = (dueCents, rounding = DEFAULT_CASH_ROUNDING) =>
  buildCashPayment(dueCents, 100_000_000, rounding);

/** A store whose owner has a shift that opened with no cash. */
export function createPricingShop() {
  const store = new MemoryStore();
  const shiftId = store.openShift();
  const getShift = () => store.requireDocument('shifts', shiftId);
  const getSummaries = () => store.getDocuments('salesSummaries');
  return {
    store,
    shiftId,
    addSale: (sale) => store.addSale({ shiftId, ...sale }),
    returnEverything: (sale, options = {}) =>
      addReturn(store, sale.id, {
        quantitiesMilli: sale.lines.map((line) => line.quantityMilli),
        ...options,
      }),
    getExpectedCash: () => calculateExpectedCash(getShift()),
    getShiftSummary: () => summarizeShifts([getShift()], store.getDocuments('shiftCosts'), store),
    getReport: () =>
      buildSalesReport(getSummaries(), getPeriod('day', getSummaries()[0].businessDate), store),
  };
}
