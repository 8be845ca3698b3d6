// What the reports and the workbook should show, computed from a finished Ledger without app code.
import { addTo, multiplyByMilli, sumBy } from './Ledger';

const IVA_FACTORS = { iva16: 1.16, iva8: 1.08, iva0: 1, exempt: 1 };

/** Null when the product never got a cost. A top-up's commission costs nothing. */
function calculateCost(ledger, { productId, costVersionId, baseMilli, principalCents }) {
  if (principalCents) return 0;
  const unitCents = ledger.costsByVersion[costVersionId] ?? ledger.firstCosts[productId];
  return unitCents === undefined ? null : multiplyByMilli(unitCents, baseMilli);
}

/** Every line that was sold and not returned, with its `date`, `memberId` and `costCents`. */
export const listSoldLines = (ledger) =>
  ledger.sales.flatMap(({ date, memberId, keptLines }) =>
    keptLines.map((line) => ({ ...line, date, memberId, costCents: calculateCost(ledger, line) })),
  );

export const getProfit = ({ totalCents, costCents }) =>
  costCents === null ? 0 : totalCents - costCents;

export function sumByKey(entries, key, getAmount) {
  const totals = {};
  for (const entry of entries) addTo(totals, entry[key], getAmount(entry));
  return totals;
}

export function calculateResult(ledger) {
  const forfeits = ledger.forfeitsCents.map((totalCents) => ({ totalCents, costCents: 0 }));
  const income = [...listSoldLines(ledger), ...forfeits];
  const costedIncome = income.filter(({ costCents }) => costCents !== null);
  const sumCosts = (goods) => sumBy(goods, (line) => calculateCost(ledger, line) ?? 0);

  const salesCents = sumBy(costedIncome, (line) => line.totalCents);
  const costCents = sumBy(costedIncome, (line) => line.costCents);
  const expenseCents = sumBy(Object.values(ledger.expensesByCategory), (cents) => cents);
  const wasteCents = sumCosts(ledger.wastedGoods);
  const countShortageCents = sumCosts(ledger.countShortages);
  const cashShortageCents = sumBy(
    Object.values(ledger.closesByShift),
    (close) => -close.differenceCents,
  );
  const lossCents = wasteCents + countShortageCents + cashShortageCents;
  return {
    salesCents,
    costCents,
    expenseCents,
    wasteCents,
    countShortageCents,
    cashShortageCents,
    lossCents,
    netCents: salesCents - costCents - expenseCents - lossCents,
    uncostedCents: sumBy(income, (line) => line.totalCents) - salesCents,
  };
}

/** One entry for each rate in the sale. Only a product at 0% has IEPS, so IVA never enters its base. */
function listSaleTaxes({ keptLines, payments, isInvoiced = false }) {
  const rates = new Set(keptLines.map(({ product }) => product.taxRate));
  return [...rates].map((taxRate) => {
    const lines = keptLines.filter(({ product }) => product.taxRate === taxRate);
    const totalCents = sumBy(lines, (line) => line.totalCents);
    const iepsGrossCents = sumBy(lines, (line) =>
      line.product.iepsBasisPoints ? line.totalCents : 0,
    );
    return {
      taxRate,
      isInvoiced,
      payments,
      totalCents,
      ivaCents: taxRate ? totalCents - Math.round(totalCents / IVA_FACTORS[taxRate]) : 0,
      iepsCents: iepsGrossCents - Math.round(iepsGrossCents / 1.08),
    };
  });
}

export const listTaxes = (ledger) => [
  ...ledger.sales.flatMap(listSaleTaxes),
  ...ledger.forfeitsCents.map((totalCents) => ({
    taxRate: null,
    isInvoiced: false,
    payments: [{ method: 'layaway', amountCents: totalCents }],
    totalCents,
    ivaCents: 0,
    iepsCents: 0,
  })),
];

/** Shares `field` of each entry among its payments, rounding the running total. */
export function sumByMethod(taxes, field) {
  const totals = {};
  for (const { payments, [field]: cents } of taxes) {
    const paidCents = sumBy(payments, (payment) => payment.amountCents);
    const getShare = (count) =>
      Math.round((cents * sumBy(payments.slice(0, count), (each) => each.amountCents)) / paidCents);
    payments.forEach(({ method }, index) =>
      addTo(totals, method, getShare(index + 1) - getShare(index)),
    );
  }
  return totals;
}
