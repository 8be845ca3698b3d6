import { encodeBarcode } from '@/store/printing/encodeBarcode';
import { buildBarcodePath } from '@marchante/domain';

import type { PrinterOutput } from '../printer/EscPosDecoder';
import { FakePrinter } from '../printer/FakePrinter';

const DOTS_PER_COLUMN = 12;
const PAPER_STYLE =
  'position:fixed;z-index:9;top:0;left:50%;transform:translateX(-50%);max-height:70vh;overflow:auto;padding:12px;' +
  'font:11px/1.35 monospace;white-space:pre;color:#000;background:#fff;box-shadow:0 4px 24px #0008;cursor:pointer';

function createElement(style: string, text = ''): HTMLElement {
  const element = Object.assign(document.createElement('div'), { textContent: text });
  element.style.cssText = style;
  return element;
}

function createBars(text: string, dotCount: number): HTMLElement {
  const element = createElement(`width:${dotCount / DOTS_PER_COLUMN}ch;height:40px;margin:auto`);
  void encodeBarcode(text).then((barcode) => {
    if (!barcode) return;
    const { path, moduleCount } = buildBarcodePath(barcode);
    element.innerHTML = `<svg width="100%" height="100%" viewBox="0 0 ${moduleCount} 1" preserveAspectRatio="none"><path d="${path}"/></svg>`;
  });
  return element;
}

function renderOutput(output: PrinterOutput): HTMLElement {
  switch (output.type) {
    case 'text':
      return createElement(
        `font-weight:${output.isBold ? 700 : 400};transform:scaleY(${output.scale});line-height:${1.35 * output.scale}`,
        output.text || ' ',
      );
    case 'barcode':
      return createBars(output.text, output.dotCount);
    case 'cut':
      return createElement('border-top:2px dashed #999;margin:0 -12px 12px');
    case 'pulse':
      return createElement('text-align:center;color:#fff;background:#555', 'Cash drawer opened');
  }
}

/** The paper is shown at the top of the page until it is clicked. */
function getPaper(columnCount: number): HTMLElement {
  const existingPaper = document.getElementById('printer-paper');
  if (existingPaper) return existingPaper;
  const paper = createElement(`${PAPER_STYLE};width:${columnCount}ch`);
  Object.assign(paper, { id: 'printer-paper', title: 'Tear off', onclick: () => paper.remove() });
  return document.body.appendChild(paper);
}

/** The printer is controlled from the JavaScript console, such as with `fakePrinter.isOn = false`. */
export function createBrowserPrinter(): FakePrinter {
  const fakePrinter: FakePrinter = new FakePrinter((output) =>
    getPaper(fakePrinter.paperWidthMm === 58 ? 32 : 48).append(renderOutput(output)),
  );
  Object.assign(window, { fakePrinter });
  return fakePrinter;
}
