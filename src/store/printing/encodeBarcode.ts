import { hasValidCheckDigit, type Barcode } from '@marchante/domain';

const PRINTABLE_ASCII = /^[ -~]+$/;

function chooseSymbology(text: string): Barcode['symbology'] {
  if (text.length === 13 && hasValidCheckDigit(text)) return 'ean13';
  if (text.length === 8 && hasValidCheckDigit(text)) return 'ean8';
  return 'code128';
}

/** Returns the bars of `text` for a ticket, or undefined when it has a character that Code 128 lacks, such as Ñ. */
export async function encodeBarcode(text: string): Promise<Barcode | undefined> {
  if (!PRINTABLE_ASCII.test(text)) return undefined;
  // Imported on first use, to keep it out of the launch.
  const { default: JsBarcode } = await import('jsbarcode');
  const symbology = chooseSymbology(text);
  // JsBarcode stores its result in a plain object, in place of drawing on an element.
  const result = { encodings: [] as { data: string }[] };
  JsBarcode(result, text, { format: symbology.toUpperCase(), flat: true });
  return { text, symbology, modules: result.encodings.map(({ data }) => data).join('') };
}
