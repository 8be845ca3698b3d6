import {
  addBusinessDays,
  calculateExpectedCash,
  DAY_MS,
  getBusinessDate,
  getStoreTimezone,
  MINUTE_MS,
} from '@marchante/domain';

import { findProduct, getSetupOptions } from './demoHistory';
import { addLayaway } from '../memory/layaways';
import type { MemoryStore } from '../memory/MemoryStore';
import { buildPayment } from '../memory/payloads';

export interface DemoLayaway {
  customerName: string;
  phoneNumber: string;
  productNames: string[];
  downPaymentCents: number;
  /** Counted from the down payment. */
  termDayCount: number;
}

const AGE_DAY_COUNT = 12;

/** Adds `layaways` in one closed shift of their own. */
export function addDemoLayaways(store: MemoryStore, nowMs: number, layaways: DemoLayaway[]): void {
  const openedAtMs = nowMs - AGE_DAY_COUNT * DAY_MS;
  const date = getBusinessDate({ timestampMs: openedAtMs, timezone: getStoreTimezone(store) });
  const shiftId = store.openShift(50_000, { createdAtMs: openedAtMs });
  const options = { createdAtMs: openedAtMs + MINUTE_MS };

  layaways.forEach(({ customerName: name, phoneNumber, productNames, ...terms }, index) => {
    const fields = {
      shiftId,
      customerId: store.addCustomer({ name, phoneNumber }, getSetupOptions(store, nowMs)),
      receiptNumber: `Y-000${index + 1}`,
      lines: productNames.map((productName) => ({ product: findProduct(store, productName) })),
      payments: [buildPayment('cash', terms.downPaymentCents)],
      dueDate: addBusinessDays(date, terms.termDayCount),
    };
    addLayaway(store, fields, options);
  });

  const cashCents = calculateExpectedCash(store.requireDocument('shifts', shiftId));
  const count = { countedCashCents: cashCents, displayedCashCents: cashCents };
  store.applyItem('shiftClose.create', shiftId, count, options);
}
