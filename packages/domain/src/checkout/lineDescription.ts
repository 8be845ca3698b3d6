import { formatQuantityWithUnit, getSaleUnit, isMeasuredLine } from '../shapes/measuredUnits';
import type { SaleLineInput } from '../shapes/saleLine';

type LineQuantity = Pick<SaleLineInput, 'presentationKind' | 'quantityMilli'>;

/** `0.750 kg` or `2.5 m` for a measured line, `2` for a counted one. */
export function formatLineQuantity(line: LineQuantity): string {
  return formatQuantityWithUnit(line.quantityMilli, getSaleUnit(line.presentationKind));
}

/** `0.750 kg Jitomate`, `2 × Refresco` or `1 × Agua (Caja de 24)`. */
export function describeSaleLine(
  line: LineQuantity & Pick<SaleLineInput, 'name' | 'presentationLabel'>,
): string {
  const quantity = formatLineQuantity(line);
  if (isMeasuredLine(line)) return `${quantity} ${line.name}`;
  const presentation = line.presentationKind === 'piece' ? '' : ` (${line.presentationLabel})`;
  return `${quantity} × ${line.name}${presentation}`;
}
