export interface TicketRow {
  label: string;
  value?: string;
  isTotal?: boolean;
}

export interface Barcode {
  /** The encoded characters, which are also written under the bars. */
  text: string;
  symbology: 'ean13' | 'ean8' | 'code128';
  /** One character per module, without quiet zones: `1` is a bar and `0` a space. */
  modules: string;
}

/**
 * A receipt, close, statement or label, already translated. The same ticket is shown, shared as text or PDF, and
 * encoded for a thermal printer. Its parts appear in this order, and an empty part takes no line.
 */
export interface Ticket {
  title: string;
  subtitle: string;
  /** One large centred amount, such as a label's price. */
  figure?: string;
  sections: TicketRow[][];
  barcode?: Barcode;
  footer?: string;
}

export type PaperWidthMm = 58 | 80;

export function formatTicketText(ticket: Ticket): string {
  const { title, subtitle, figure, sections, barcode, footer } = ticket;
  const formatRow = ({ label, value }: TicketRow) => (value ? `${label}: ${value}` : label);
  return [
    [title, subtitle, figure].filter(Boolean).join('\n'),
    ...sections.map((rows) => rows.map(formatRow).join('\n')),
    barcode?.text,
    footer,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** The widest blank margin that EAN-13, EAN-8 and Code 128 require beside their bars. */
const QUIET_ZONE_MODULE_COUNT = 11;

/** Returns the bars as an SVG path that is 1 unit high and `moduleCount` units wide, with both quiet zones. */
export function buildBarcodePath({ modules }: Barcode): { path: string; moduleCount: number } {
  const bars = [...modules.matchAll(/1+/g)].map(
    ({ 0: bar, index }) => `M${QUIET_ZONE_MODULE_COUNT + index} 0h${bar.length}v1h-${bar.length}z`,
  );
  return { path: bars.join(''), moduleCount: modules.length + 2 * QUIET_ZONE_MODULE_COUNT };
}
