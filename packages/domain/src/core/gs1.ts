/** FNC1, which ends a variable-length element: the ASCII group separator, or the text that scanners type for it. */
const FNC1_PATTERN = /\u001d|[<{[](?:GS|FNC1)[>}\]]/g;
const FNC1 = '\u001d';

/** An ISO/IEC 15424 symbology identifier, such as `]E0` for EAN-13 or `]d2` for GS1 DataMatrix. */
const SYMBOLOGY_PREFIX = /^\][A-Z][A-Z\d]/;
/** `]E3` is an EAN-13 followed by the add-on of a magazine or a book. */
const EAN_WITH_ADD_ON = /^\]E3(\d{13})(?:\d{2}|\d{5})$/;

const DIGITAL_LINK_GTIN = /^HTTPS?:\/\/[^?#]*?\/(?:01|GTIN)\/(\d{8}|\d{12,14})(?:[/?#]|$)/;
const BRACKETED_GTIN = /^(?:\(\d{2,4}\).*)?\(01\)(\d{14})(?!\d)/;

/** The elements whose length GS1 predefines, by the start of their application identifier. They need no FNC1. */
const ELEMENT_LENGTHS: [identifier: RegExp, length: number][] = [
  [/^00/, 20],
  [/^0[1-3]/, 16],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
  [/^41/, 16],
];

/** Finds the GTIN among the elements between two FNC1s. Only the last of them can have a variable length. */
function findGtinElement(elements: string): string | undefined {
  let rest = elements;
  while (!rest.startsWith('01')) {
    const [, length] = ELEMENT_LENGTHS.find(([identifier]) => identifier.test(rest)) ?? [];
    if (!length) return undefined;
    rest = rest.slice(length);
  }
  return /^01(\d{14})(?:\d\d|$)/.exec(rest)?.[1];
}

/** What a symbol encodes, in upper case, without spaces or the symbology identifier that a scanner adds. */
export function getSymbolData(text: string): string {
  const data = text.toUpperCase().replace(/\s/g, '');
  return EAN_WITH_ADD_ON.exec(data)?.[1] ?? data.replace(SYMBOLOGY_PREFIX, '');
}

/**
 * Returns as 14 digits the GTIN of a GTIN-14, a GS1 element string or a GS1 Digital Link. `data` comes from
 * `getSymbolData`. The check digit is not verified.
 */
export function findGtin(data: string): string | undefined {
  if (/^\d{14}$/.test(data)) return data;
  const elements = data.replace(FNC1_PATTERN, FNC1).split(FNC1);
  const gtin =
    DIGITAL_LINK_GTIN.exec(data)?.[1] ??
    BRACKETED_GTIN.exec(elements.join(''))?.[1] ??
    elements.map(findGtinElement).find(Boolean);
  return gtin?.padStart(14, '0');
}
