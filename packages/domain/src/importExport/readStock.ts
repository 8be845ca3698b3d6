import type { ImportAnswers } from './assumptions';
import type { RowReader } from './RowReader';
import { readQuantityUnit, readUnitQuantity, type SheetUnit } from './sheetUnits';
import { ONE_UNIT, type Milli } from '../core/units';
import type { BaseUnit } from '../shapes/product';

export interface RowStock {
  stockMilli?: Milli;
  lowStockMilli?: Milli;
  /** False when the file says that the product has no stock to track. */
  tracksStock?: false;
  /** What the cells suggest for a new product, where the file does not say it. */
  assumedFields: { baseUnit?: BaseUnit; tracksStock?: false };
}

/** Reads the stock and its minimum. `unit` is undefined when the file names none for the row. */
export function readStock(
  reader: RowReader,
  unit: SheetUnit | undefined,
  answers: ImportAnswers,
): RowStock {
  const word = reader.getWord('stock') ?? '';
  // eleventa writes N/A as the stock of an untracked product.
  if (word === 'n/a') return { tracksStock: false, assumedFields: {} };

  const assumedFields: RowStock['assumedFields'] = {};
  const isText = /^[a-z][a-z ]*$/.test(word);
  if (isText) reader.addAssumption('stock_text', 'stock');
  if (isText && answers.stock_text === 'untracked') assumedFields.tracksStock = false;

  const lowStockUnit = unit ? undefined : readQuantityUnit(reader, 'lowStock');
  const stockMilli = isText ? undefined : readUnitQuantity(reader, 'stock', unit ?? lowStockUnit);
  const isFractional = stockMilli !== undefined && stockMilli % ONE_UNIT !== 0;
  if (isFractional && unit === 'piece') reader.addAssumption('fractional_pieces', 'stock');
  if (isFractional && !unit) {
    reader.addAssumption('fractional_stock', 'stock');
    assumedFields.baseUnit = answers.fractional_stock;
  } else if (lowStockUnit) {
    assumedFields.baseUnit = lowStockUnit;
  }

  const lowStockMilli = readUnitQuantity(reader, 'lowStock', unit ?? assumedFields.baseUnit);
  return { stockMilli, lowStockMilli, assumedFields };
}
