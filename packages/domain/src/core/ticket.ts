import { escapeMarkup } from './text';

export interface TicketRow {
  label: string;
  value?: string;
  isTotal?: boolean;
}

/** A receipt, close or statement, already translated. One ticket is shown, shared as text and printed. */
export interface Ticket {
  title: string;
  subtitle: string;
  sections: TicketRow[][];
  footer?: string;
}

export function formatTicketText({ title, subtitle, sections, footer }: Ticket): string {
  const formatRow = ({ label, value }: TicketRow) => (value ? `${label}: ${value}` : label);
  return [
    `${title}\n${subtitle}`,
    ...sections.map((rows) => rows.map(formatRow).join('\n')),
    footer,
  ]
    .filter(Boolean)
    .join('\n\n');
}

const POINTS_PER_MM = 72 / 25.4;
const LINE_HEIGHT_POINTS = 12;
const CHARACTER_WIDTH_POINTS = 5.4;
/** Thermal printers leave about this much of each edge blank. */
const MARGIN_MM = 4;

/** Estimates generously, because a ticket that overflows is cut into two pages. */
function estimateHeightPoints(
  { title, subtitle, sections, footer = '' }: Ticket,
  paperWidthMm: number,
): number {
  const charactersPerLine =
    ((paperWidthMm - 2 * MARGIN_MM) * POINTS_PER_MM) / CHARACTER_WIDTH_POINTS;
  const countLines = (text: string, reservedCount = 0) =>
    Math.ceil((text.length + 1) / Math.max(charactersPerLine - reservedCount, 6));
  const lineCounts = [
    ...[title, subtitle, ...footer.split('\n')].map((text) => countLines(text)),
    ...sections.flat().map(({ label, value = '' }) => countLines(label, value.length + 1)),
  ];
  return Math.ceil(
    (lineCounts.reduce((sum, count) => sum + count, 0) + sections.length + 4) * LINE_HEIGHT_POINTS,
  );
}

export function buildTicketPage(
  ticket: Ticket,
  paperWidthMm: 58 | 80,
): { html: string; widthPoints: number; heightPoints: number } {
  const widthPoints = Math.round(paperWidthMm * POINTS_PER_MM);
  const heightPoints = estimateHeightPoints(ticket, paperWidthMm);
  const formatRow = ({ label, value = '', isTotal }: TicketRow) =>
    `<div class="row${isTotal ? ' total' : ''}"><span>${escapeMarkup(label)}</span><span>${escapeMarkup(value)}</span></div>`;
  const html = `<!doctype html><html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>
@page{size:${widthPoints}pt ${heightPoints}pt;margin:0}
body{box-sizing:border-box;width:${paperWidthMm}mm;margin:0;padding:${MARGIN_MM}mm;font:9pt/${LINE_HEIGHT_POINTS}pt sans-serif;color:#000;background:#fff}
header,footer{text-align:center;white-space:pre-line;overflow-wrap:anywhere}footer{margin-top:6pt}
section{margin-top:5pt;padding-top:5pt;border-top:1px dashed}
.row{display:flex;justify-content:space-between;gap:4pt}.row :first-child{overflow-wrap:anywhere}.row :last-child{text-align:right}.total{font-weight:bold}
</style></head><body><header><b>${escapeMarkup(ticket.title)}</b><br>${escapeMarkup(ticket.subtitle)}</header>${ticket.sections
    .map((rows) => `<section>${rows.map(formatRow).join('')}</section>`)
    .join('')}<footer>${escapeMarkup(ticket.footer ?? '')}</footer></body></html>`;
  return { html, widthPoints, heightPoints };
}
