import { formatMoneyInput, type TaxAmount } from '@marchante/domain';

import { appendElement } from './xml';

const TAX_KEYS: Record<TaxAmount['tax'], string> = { isr: '001', iva: '002', ieps: '003' };

export function getTaxAttributes({
  tax,
  rateBasisPoints,
  baseCents,
  amountCents,
}: TaxAmount): Record<string, string> {
  const common = { Base: formatMoneyInput(baseCents), Impuesto: TAX_KEYS[tax] };
  if (rateBasisPoints === null) return { ...common, TipoFactor: 'Exento' };
  return {
    ...common,
    TipoFactor: 'Tasa',
    TasaOCuota: (rateBasisPoints / 10_000).toFixed(6),
    Importe: formatMoneyInput(amountCents),
  };
}

/** A withholding's total states no base or rate. */
export const getWithholdingTotalAttributes = ({ tax, amountCents }: TaxAmount) => ({
  Impuesto: TAX_KEYS[tax],
  Importe: formatMoneyInput(amountCents),
});

/** Appends nothing for an empty list, which the schema forbids. */
export function appendList(
  parent: Element,
  [listName, entryName]: [string, string],
  entries: Record<string, string>[],
): void {
  if (entries.length === 0) return;
  const list = appendElement(parent, listName);
  for (const attributes of entries) appendElement(list, entryName, attributes);
}
