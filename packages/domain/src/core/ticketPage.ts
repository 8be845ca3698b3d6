import { escapeMarkup } from './text';
import {
  buildBarcodePath,
  type Barcode,
  type PaperWidthMm,
  type Ticket,
  type TicketRow,
} from './ticket';

const POINTS_PER_MM = 72 / 25.4;
const LINE_HEIGHT_POINTS = 12;
const CHARACTER_WIDTH_POINTS = 5.4;
/** Thermal printers leave about this much of each edge blank. */
const MARGIN_MM = 4;
/** Three dots of a 203 dpi print head, so that every bar is a whole number of dots. */
const MODULE_WIDTH_MM = 0.375;
const FIGURE_LINE_COUNT = 2;
const BAR_LINE_COUNT = 3;

/** Estimates generously, because a ticket that overflows is cut into two pages. */
function estimateHeightPoints(
  { title, subtitle, figure, sections, barcode, footer = '' }: Ticket,
  paperWidthMm: number,
): number {
  const charactersPerLine =
    ((paperWidthMm - 2 * MARGIN_MM) * POINTS_PER_MM) / CHARACTER_WIDTH_POINTS;
  const countLines = (text: string, reservedCount = 0) =>
    Math.ceil((text.length + 1) / Math.max(charactersPerLine - reservedCount, 6));
  const lineCounts = [
    ...[title, subtitle, ...footer.split('\n')].map((text) => countLines(text)),
    ...sections.flat().map(({ label, value = '' }) => countLines(label, value.length + 1)),
    figure ? FIGURE_LINE_COUNT * countLines(figure, charactersPerLine / 2) : 0,
    barcode ? BAR_LINE_COUNT + 1 + countLines(barcode.text) : 0,
  ];
  return Math.ceil(
    (lineCounts.reduce((sum, count) => sum + count, 0) + sections.length + 4) * LINE_HEIGHT_POINTS,
  );
}

const formatRow = ({ label, value = '', isTotal }: TicketRow) =>
  `<div class="row${isTotal ? ' total' : ''}"><span>${escapeMarkup(label)}</span><span>${escapeMarkup(value)}</span></div>`;

function formatBarcode(barcode: Barcode): string {
  const { path, moduleCount } = buildBarcodePath(barcode);
  return `<figure><svg width="${moduleCount * MODULE_WIDTH_MM}mm" viewBox="0 0 ${moduleCount} 1" preserveAspectRatio="none"><path d="${path}"/></svg>${escapeMarkup(barcode.text)}</figure>`;
}

const formatTicket = ({ title, subtitle, figure, sections, barcode, footer = '' }: Ticket) =>
  [
    `<article><header><b>${escapeMarkup(title)}</b><br>${escapeMarkup(subtitle)}</header>`,
    figure ? `<h1>${escapeMarkup(figure)}</h1>` : '',
    ...sections.map((rows) => `<section>${rows.map(formatRow).join('')}</section>`),
    barcode ? formatBarcode(barcode) : '',
    `<footer>${escapeMarkup(footer)}</footer></article>`,
  ].join('');

/** Lays out a ticket for the system's print service or a PDF. Several tickets take one page each. */
export function buildTicketPage(
  ticketOrTickets: Ticket | readonly Ticket[],
  paperWidthMm: PaperWidthMm,
): { html: string; widthPoints: number; heightPoints: number } {
  const tickets = [ticketOrTickets].flat();
  const widthPoints = Math.round(paperWidthMm * POINTS_PER_MM);
  const heightPoints = Math.max(
    ...tickets.map((ticket) => estimateHeightPoints(ticket, paperWidthMm)),
  );
  const html = `<!doctype html><html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>
@page{size:${widthPoints}pt ${heightPoints}pt;margin:0}
body{margin:0;font:9pt/${LINE_HEIGHT_POINTS}pt sans-serif;color:#000;background:#fff}
article{box-sizing:border-box;width:${paperWidthMm}mm;padding:${MARGIN_MM}mm}article+article{break-before:page}
header,h1,figure,footer{text-align:center;white-space:pre-line;overflow-wrap:anywhere}footer{margin-top:6pt}
h1{margin:0;font-size:18pt;line-height:${FIGURE_LINE_COUNT * LINE_HEIGHT_POINTS}pt}
figure{margin:6pt 0 0}svg{display:block;margin:auto;max-width:100%;height:${BAR_LINE_COUNT * LINE_HEIGHT_POINTS}pt}
section{margin-top:5pt;padding-top:5pt;border-top:1px dashed}
.row{display:flex;justify-content:space-between;gap:4pt}.row :first-child{overflow-wrap:anywhere}.row :last-child{text-align:right}.total{font-weight:bold}
</style></head><body>${tickets.map(formatTicket).join('')}</body></html>`;
  return { html, widthPoints, heightPoints };
}
