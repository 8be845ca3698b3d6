import { getMovementSaleId } from './invoiceableSales';
import { groupBy } from '../core/arrays';
import { sumCents, toCents, type Cents } from '../core/units';
import type { StoreDocument } from '../documents/types';

type StoredMovement = StoreDocument<'creditMovements'>;

/** The part of a payment, or of store credit, that paid one sale. */
export interface Settlement {
  /** The id of the credit movement that paid. */
  paymentId: string;
  saleId: string;
  amountCents: Cents;
}

export interface DatedSettlement extends Settlement {
  /** The later of the payment and the debt, since store credit pays when it is spent. */
  paidAtMs: number;
}

export interface CustomerLedger {
  balanceCents: Cents;
  /** Every movement since some time. The rest of `balanceCents` counts as the oldest debt or credit. */
  movements: readonly StoredMovement[];
}

interface SettlementOptions {
  /** Already declared to SAT, so they hold whatever arrives later. They are not returned. */
  declaredSettlements?: readonly Settlement[];
  /** By sale id, the tax that the customer pays to SAT instead of the shop. It is settled last. */
  withheldCents?: Readonly<Record<string, Cents>>;
}

interface Entry {
  /** Undefined for an amount that has no sale or no movement. */
  id: string | undefined;
  createdAtMs: number;
  remainingCents: number;
}

/** An opening balance is the oldest debt whenever it is entered, and a voided payment never happened. */
const isDatedMovement = ({ type, paymentId, isVoided }: StoredMovement) =>
  type !== 'opening' && type !== 'openingCorrection' && !paymentId && !isVoided;

/** Takes the same amount from both entries, and returns it. */
function offsetEntries(debt: Entry, credit: Entry, limitCents = Infinity): Cents {
  const amountCents = Math.min(debt.remainingCents, credit.remainingCents, limitCents);
  debt.remainingCents -= amountCents;
  credit.remainingCents -= amountCents;
  return toCents(amountCents);
}

/** Returns the debts and the credits, oldest first. */
function listEntries({ balanceCents, movements }: CustomerLedger) {
  const dated = movements
    .filter(isDatedMovement)
    .sort((first, second) => first.createdAtMs - second.createdAtMs);
  const earlierCents = balanceCents - sumCents(dated.map((movement) => movement.deltaCents));
  const debts: Entry[] = [
    { id: undefined, createdAtMs: 0, remainingCents: Math.max(earlierCents, 0) },
  ];
  const credits: Entry[] = [
    { id: undefined, createdAtMs: 0, remainingCents: Math.max(-earlierCents, 0) },
  ];
  for (const movement of dated) {
    const { id, deltaCents, createdAtMs } = movement;
    const entry = { createdAtMs, remainingCents: Math.abs(deltaCents) };
    if (deltaCents > 0) debts.push({ ...entry, id: getMovementSaleId(movement) });
    else credits.push({ ...entry, id });
  }
  return { debts, credits };
}

/** Returns which payment paid which sale. A return lowers its own sale's debt, and payments settle the oldest first. */
export function settleDebts(
  ledger: CustomerLedger,
  { declaredSettlements = [], withheldCents = {} }: SettlementOptions = {},
): DatedSettlement[] {
  const { debts, credits } = listEntries(ledger);
  // A layaway has a debt for each instalment from the account.
  const debtsBySaleId = groupBy(debts, (debt) => debt.id);
  const creditsById = new Map(credits.map((credit) => [credit.id, credit]));
  function offsetSale(saleId: string, creditId: string, limitCents = Infinity): void {
    const credit = creditsById.get(creditId);
    if (!credit) return;
    let unusedCents = limitCents;
    for (const debt of debtsBySaleId.get(saleId) ?? [])
      unusedCents -= offsetEntries(debt, credit, unusedCents);
  }

  for (const { saleId, paymentId, amountCents } of declaredSettlements)
    offsetSale(saleId, paymentId, amountCents);
  for (const movement of ledger.movements) {
    const saleId = getMovementSaleId(movement);
    if (saleId) offsetSale(saleId, movement.id);
  }
  for (const [saleId, cents] of Object.entries(withheldCents)) {
    const debt = debtsBySaleId.get(saleId)?.at(-1);
    if (!debt) continue;
    const remainingCents = Math.min(cents, debt.remainingCents);
    debt.remainingCents -= remainingCents;
    debts.push({ ...debt, remainingCents });
  }

  const settlements: DatedSettlement[] = [];
  let debtIndex = 0;
  for (const credit of credits) {
    for (let debt = debts[debtIndex]; debt && credit.remainingCents > 0; debt = debts[debtIndex]) {
      const amountCents = offsetEntries(debt, credit);
      const paidAtMs = Math.max(debt.createdAtMs, credit.createdAtMs);
      if (amountCents > 0 && debt.id && credit.id)
        settlements.push({ paymentId: credit.id, saleId: debt.id, amountCents, paidAtMs });
      if (debt.remainingCents === 0) debtIndex++;
    }
  }
  return settlements;
}
