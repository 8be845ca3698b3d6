import { PENALTIES } from './penalties';
import { getBarcodeCandidates } from '../../core/barcode';
import { foldText } from '../../core/text';

/** A query needs this many characters to match the start of a SKU or the end of a barcode. */
const MIN_PARTIAL_LENGTH = 4;

export interface CodedEntry {
  barcodes: readonly string[];
  /** Has passed through `foldSku`. Empty for none. */
  sku: string;
}

/** `A-100`, `a 100` and `a100` are the same SKU. */
export const foldSku = (text: string) => foldText(text).replace(/[\s_-]/g, '');

const getBarcodeKey = (barcode: string) => `barcode ${barcode.slice(-MIN_PARTIAL_LENGTH)}`;
const getSkuKey = (sku: string) => `sku ${sku.slice(0, MIN_PARTIAL_LENGTH)}`;

const getKeys = ({ barcodes, sku }: CodedEntry) => [
  ...barcodes.map(getBarcodeKey),
  ...(sku ? [getSkuKey(sku)] : []),
];

/** Finds entries by a barcode or its end, and by a SKU or its start. */
export class CodeIndex<Entry extends CodedEntry> {
  private readonly entriesByKey = new Map<string, Set<Entry>>();

  addEntry(entry: Entry): void {
    for (const key of getKeys(entry))
      this.entriesByKey.set(key, (this.entriesByKey.get(key) ?? new Set<Entry>()).add(entry));
  }

  removeEntry(entry: Entry): void {
    for (const key of getKeys(entry)) this.entriesByKey.get(key)?.delete(entry);
  }

  /** An entry can have several matches. */
  findMatches(query: string): { entry: Entry; penalty: number }[] {
    const getPenalty = (isExact: boolean) => (isExact ? PENALTIES.exactCode : PENALTIES.variation);
    const sku = foldSku(query);
    const skuMatches = this.getEntries(getSkuKey(sku))
      .filter((entry) => entry.sku.startsWith(sku))
      .map((entry) => ({ entry, penalty: getPenalty(entry.sku === sku) }));
    // Twelve digits can be a UPC-A, which gains a leading zero, or the end of an EAN-13.
    const barcodeMatches = [...getBarcodeCandidates(query), query.trim()].flatMap((code) =>
      this.getEntries(getBarcodeKey(code))
        .filter(({ barcodes }) => barcodes.some((barcode) => barcode.endsWith(code)))
        .map((entry) => ({ entry, penalty: getPenalty(entry.barcodes.includes(code)) })),
    );
    return [...skuMatches, ...barcodeMatches];
  }

  private getEntries(key: string): Entry[] {
    return [...(this.entriesByKey.get(key) ?? [])];
  }
}
