import { splitIntoChunks } from '../../core/arrays';
import { escapeMarkup } from '../../core/text';
import { buildBarcodePath, type Barcode, type Ticket } from '../../core/ticket';

/** US Letter with 3 × 10 labels of 2⅝ × 1 in, the layout of Avery 5160. */
export const LABELS_PER_SHEET = 30;

const LETTER_PAGE = { widthPoints: 612, heightPoints: 792 };
/** EAN-13's nominal module. A code that would not fit is narrowed to the label. */
const MODULE_WIDTH_MM = 0.33;
/** A longer price takes a smaller type, to leave room for the name. */
const MAX_LARGE_FIGURE_LENGTH = '$999.00'.length;

const STYLES = `
@page{size:letter;margin:0}
body{margin:0;font:8pt/9pt sans-serif;color:#000;background:#fff}
section{display:grid;grid-template-columns:repeat(3,2.625in);grid-auto-rows:1in;column-gap:0.125in;padding:0.5in 0 0 0.1875in}
section+section{break-before:page}
article{display:flex;flex-direction:column;justify-content:space-between;box-sizing:border-box;padding:4pt 6pt;overflow:hidden;outline:0.25pt solid #ddd}
header{display:flex;gap:4pt;height:27pt}
header>b{flex:1;min-width:0;overflow:hidden;overflow-wrap:anywhere}
header>div{text-align:right}
h1{margin:0;font-size:18pt;line-height:19pt}h1.long{font-size:14pt}
small{display:block;max-width:90pt;margin-left:auto;font-size:7pt;line-height:8pt;white-space:nowrap;overflow:hidden;text-overflow:ellipsis}
figure{margin:0;font-size:7pt;line-height:8pt;letter-spacing:1pt;text-align:center}
svg{display:block;max-width:100%;height:26pt;margin:0 auto 1pt}`;

function formatBarcode(barcode: Barcode): string {
  const { path, moduleCount } = buildBarcodePath(barcode);
  const widthMm = (moduleCount * MODULE_WIDTH_MM).toFixed(2);
  return `<figure><svg width="${widthMm}mm" viewBox="0 0 ${moduleCount} 1" preserveAspectRatio="none"><path d="${path}"/></svg>${escapeMarkup(barcode.text)}</figure>`;
}

function formatLabel({ title, subtitle, figure = '', barcode }: Ticket): string {
  const figureClass = figure.length > MAX_LARGE_FIGURE_LENGTH ? 'long' : '';
  return [
    `<article><header><b>${escapeMarkup(title)}</b>`,
    `<div><h1 class="${figureClass}">${escapeMarkup(figure)}</h1><small>${escapeMarkup(subtitle)}</small></div></header>`,
    barcode ? formatBarcode(barcode) : '',
    '</article>',
  ].join('');
}

/** Lays `labels` out on sheets, for the system's print service or a PDF. */
export function buildLabelSheets(labels: readonly Ticket[]) {
  const sheets = splitIntoChunks(labels, LABELS_PER_SHEET).map(
    (sheetLabels) => `<section>${sheetLabels.map(formatLabel).join('')}</section>`,
  );
  const html = `<!doctype html><html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>${STYLES}</style></head><body>${sheets.join('')}</body></html>`;
  return { html, ...LETTER_PAGE };
}
