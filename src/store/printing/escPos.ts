import type { Barcode, PaperWidthMm, Ticket, TicketRow } from '@marchante/domain';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

import { toPrintableText } from './printableText';

/** Font A at 203 dpi. */
const COLUMN_COUNTS = { 58: 32, 80: 48 };
const DOTS_PER_COLUMN = 12;
/** From the print head to the cutter or the tear bar. */
const FEED_LINE_COUNT = 4;
/** A longer value wraps, so that its label keeps this many columns. */
const MIN_LABEL_COLUMN_COUNT = 12;
const BAR_HEIGHT_DOTS = 72;
/** In the encoder's `width` option, 1 is a module of two dots and 2 is one of three. */
const MODULE_WIDTHS = [
  { width: 2, dotCount: 3 },
  { width: 1, dotCount: 2 },
];

function addCentredText(encoder: ReceiptPrinterEncoder, text = ''): void {
  const printableText = toPrintableText(text);
  if (printableText) encoder.align('center').line(printableText).align('left');
}

function addRow(encoder: ReceiptPrinterEncoder, row: TicketRow): void {
  const label = toPrintableText(row.label);
  const value = toPrintableText(row.value ?? '');
  encoder.bold(Boolean(row.isTotal));
  if (value) {
    const labelColumnCount = Math.min(label.length + 1, MIN_LABEL_COLUMN_COUNT);
    const valueColumnCount = Math.min(value.length, encoder.columns - labelColumnCount - 1);
    encoder.table(
      [
        { width: encoder.columns - valueColumnCount - 1, marginRight: 1 },
        { width: valueColumnCount, align: 'right' },
      ],
      [[label, value]],
    );
  } else encoder.line(label);
  encoder.bold(false);
}

/** The printer draws Code 128 in code set B: 11 modules for each character, the start and the check, and 13 to stop. */
const countPrintedModules = ({ symbology, text, modules }: Barcode) =>
  symbology === 'code128' ? 11 * (text.length + 2) + 13 : modules.length;

/** A code that is too long for the paper keeps only its text, since a printer discards bars that do not fit. */
function addBarcode(encoder: ReceiptPrinterEncoder, barcode: Barcode): void {
  const { text, symbology } = barcode;
  const moduleWidth = MODULE_WIDTHS.find(
    ({ dotCount }) => countPrintedModules(barcode) * dotCount <= encoder.columns * DOTS_PER_COLUMN,
  );
  // In Code 128 data, `{` starts a command such as the choice of code set.
  const data = symbology === 'code128' ? `{B${text.replaceAll('{', '{{')}` : text;
  if (moduleWidth)
    encoder
      .align('center')
      .barcode(data, symbology, { height: BAR_HEIGHT_DOTS, width: moduleWidth.width });
  addCentredText(encoder, text);
}

export function encodeTicket(ticket: Ticket, paperWidthMm: PaperWidthMm): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({
    columns: COLUMN_COUNTS[paperWidthMm],
    newline: '\n',
    feedBeforeCut: FEED_LINE_COUNT,
    feedAfterBlock: false,
  });
  // The makers number their code pages differently, but nearly all have 850 as number 2.
  encoder.initialize().codepage('cp850');

  encoder.bold(true);
  addCentredText(encoder, ticket.title);
  encoder.bold(false);
  addCentredText(encoder, ticket.subtitle);
  if (ticket.figure) {
    encoder.size(2, 2);
    addCentredText(encoder, ticket.figure);
    encoder.size(1, 1);
  }
  for (const rows of ticket.sections) {
    encoder.line('-'.repeat(encoder.columns));
    for (const row of rows) addRow(encoder, row);
  }
  if (ticket.barcode) addBarcode(encoder, ticket.barcode);
  if (ticket.footer) addCentredText(encoder.newline(), ticket.footer);
  // The encoder ends with a line feed, which would waste paper after the cut.
  return encoder.cut('partial').encode().slice(0, -1);
}

/** Opens the cash drawer that is plugged into the printer. It moves no paper. */
export const encodeDrawerPulse = (): Uint8Array =>
  new ReceiptPrinterEncoder({ newline: '\n' }).pulse().encode();
