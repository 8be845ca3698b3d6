import { formatQuantity } from '../core/numberText';
import type { SaleLineInput } from '../shapes/saleLine';

type LineQuantity = Pick<SaleLineInput, 'presentationKind' | 'quantityMilli'>;

export const isWeighedLine = (line: Pick<SaleLineInput, 'presentationKind'>) =>
  line.presentationKind === 'kilo';

/** `0.750 kg` for a weighed line, `2` for a counted one. */
export function formatLineQuantity(line: LineQuantity): string {
  return isWeighedLine(line)
    ? `${formatQuantity(line.quantityMilli, 'kg')} kg`
    : formatQuantity(line.quantityMilli, 'piece');
}

/** `0.750 kg Jitomate`, `2 × Refresco` or `1 × Agua (Caja de 24)`. */
export function describeSaleLine(
  line: LineQuantity & Pick<SaleLineInput, 'name' | 'presentationLabel'>,
): string {
  const quantity = formatLineQuantity(line);
  if (isWeighedLine(line)) return `${quantity} ${line.name}`;
  const presentation = line.presentationKind === 'piece' ? '' : ` (${line.presentationLabel})`;
  return `${quantity} × ${line.name}${presentation}`;
}
