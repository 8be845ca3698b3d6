import { hasValidCheckDigit, type PaperWidthMm } from '@marchante/domain';

/** Bytes 128 to 255, by the number that `ESC t` selects: 437 and 850. */
const CODE_PAGES: Record<number, string> = {
  0: 'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0',
  2: 'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0',
};
const PAPER_DOT_COUNTS = { 58: 384, 80: 576 };
const CHARACTER_DOT_COUNT = 12;
const [LF, ESC, FS, GS] = [0x0a, 0x1b, 0x1c, 0x1d];
const PREFIX_NAMES: Record<number, string> = { [ESC]: 'ESC', [FS]: 'FS', [GS]: 'GS' };
const CODE_128 = 73;
const EAN_LENGTHS: Record<number, { digitCount: number; moduleCount: number }> = {
  2: { digitCount: 13, moduleCount: 95 },
  3: { digitCount: 8, moduleCount: 67 },
};

export type PrinterOutput =
  | { type: 'text'; text: string; isBold: boolean; scale: number }
  | { type: 'barcode'; text: string; dotCount: number; isCentred: boolean }
  | { type: 'cut' }
  | { type: 'pulse' };

/** Like many cheap printers, it starts in Chinese two-byte mode, which garbles accents. */
const createSettings = () => ({
  isTwoByteMode: true,
  codePage: 0,
  isBold: false,
  scale: 1,
  isCentred: false,
  moduleDotCount: 3,
});
const createLine = () => ({ text: '', isBold: false, scale: 1 });

/** A parser that takes one byte at each `yield`. */
type Parser<Result = void> = Generator<undefined, Result, number>;

/**
 * Interprets ESC/POS as a 203 dpi printer does, across any split into chunks. It throws where a printer would print
 * garbage or skip a barcode.
 */
export class EscPosDecoder {
  private settings = createSettings();
  private line = createLine();
  private readonly parser = this.parseStream();

  constructor(
    private readonly paperWidthMm: PaperWidthMm,
    private readonly onOutput: (output: PrinterOutput) => void,
  ) {
    this.parser.next();
  }

  write(bytes: Uint8Array): void {
    for (const byte of bytes) this.parser.next(byte);
  }

  private *parseStream(): Parser {
    while (true) {
      const byte = yield;
      const prefix = PREFIX_NAMES[byte];
      if (prefix) yield* this.parseCommand(`${prefix} ${String.fromCharCode(yield)}`);
      else if (byte === LF) this.printLine();
      else if (byte >= 0x20) this.addCharacter(byte);
      else throw new Error(`Unknown ESC/POS control byte ${byte}`);
    }
  }

  private *parseCommand(command: string): Parser {
    const { settings } = this;
    switch (command) {
      case 'ESC @':
        this.settings = createSettings();
        this.line = createLine();
        return;
      case 'FS .':
        settings.isTwoByteMode = false;
        return;
      case 'ESC t':
        settings.codePage = yield;
        return;
      case 'ESC E':
        settings.isBold = (yield) === 1;
        return;
      case 'ESC a':
        settings.isCentred = (yield) === 1;
        return;
      case 'GS !':
        settings.scale = ((yield) >> 4) + 1;
        return;
      case 'GS w':
        settings.moduleDotCount = yield;
        return;
      // The font, the bars' height and the position of their text.
      case 'ESC M':
      case 'GS h':
      case 'GS H':
        yield;
        return;
      case 'GS k':
        return yield* this.parseBarcode();
      case 'GS V':
        yield;
        return this.onOutput({ type: 'cut' });
      case 'ESC p':
        yield* this.readText(3);
        return this.onOutput({ type: 'pulse' });
      default:
        throw new Error(`Unknown ESC/POS command ${command}`);
    }
  }

  private *readText(length: number): Parser<string> {
    let text = '';
    while (text.length < length) text += String.fromCharCode(yield);
    return text;
  }

  private *parseBarcode(): Parser {
    const system = yield;
    const { text, moduleCount } = yield* system === CODE_128
      ? this.parseCode128()
      : this.parseEan(system);
    const { moduleDotCount, isCentred } = this.settings;
    const dotCount = moduleCount * moduleDotCount;
    if (dotCount > PAPER_DOT_COUNTS[this.paperWidthMm])
      throw new Error(`A barcode of ${dotCount} dots exceeds ${this.paperWidthMm} mm paper`);
    if (this.line.text) throw new Error(`A barcode follows the unprinted text "${this.line.text}"`);
    this.onOutput({ type: 'barcode', text, dotCount, isCentred });
  }

  private *parseCode128(): Parser<{ text: string; moduleCount: number }> {
    const data = yield* this.readText(yield);
    if (!/^\{B([ -z|}~]|\{\{)+$/.test(data)) throw new Error(`Invalid Code 128 data "${data}"`);
    const text = data.slice(2).replaceAll('{{', '{');
    return { text, moduleCount: 11 * text.length + 35 };
  }

  private *parseEan(system: number): Parser<{ text: string; moduleCount: number }> {
    const lengths = EAN_LENGTHS[system];
    if (!lengths) throw new Error(`Unknown barcode system ${system}`);
    const text = yield* this.readText(lengths.digitCount);
    if ((yield) !== 0 || !hasValidCheckDigit(text)) throw new Error(`Invalid EAN data "${text}"`);
    return { text, moduleCount: lengths.moduleCount };
  }

  private decodeCharacter(byte: number): string {
    if (byte < 0x80) return String.fromCharCode(byte);
    const { isTwoByteMode, codePage } = this.settings;
    return (!isTwoByteMode && CODE_PAGES[codePage]?.[byte - 0x80]) || '\ufffd';
  }

  /** `line.text` has one character for each column, so a double-width character is followed by a space. */
  private addCharacter(byte: number): void {
    const { isBold, scale } = this.settings;
    const columnCount = PAPER_DOT_COUNTS[this.paperWidthMm] / CHARACTER_DOT_COUNT;
    if (this.line.text.length + scale > columnCount) this.printLine();
    const text = this.line.text + this.decodeCharacter(byte).padEnd(scale);
    this.line = byte === 0x20 ? { ...this.line, text } : { text, isBold, scale };
  }

  private printLine(): void {
    this.onOutput({ type: 'text', ...this.line, text: this.line.text.trimEnd() });
    this.line = createLine();
  }
}
