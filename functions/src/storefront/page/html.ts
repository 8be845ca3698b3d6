import { escapeMarkup } from '@marchante/domain';

/** Trusted HTML. Any other value in an `html` template is escaped. */
export class Markup {
  constructor(readonly text: string) {}
}

type TemplateValue = Markup | string | number | false | null | undefined | TemplateValue[];

function serializeValue(value: TemplateValue): string {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value === false ? '' : escapeMarkup(String(value ?? ''));
}

/** A template passes the same `literals` array on every call, so each is collapsed once. */
const collapsedTemplates = new WeakMap<TemplateStringsArray, string[]>();

function collapseIndentation(literals: TemplateStringsArray): string[] {
  const collapsed =
    collapsedTemplates.get(literals) ??
    literals.map((literal) => literal.replace(/\s*\n\s*/g, ' '));
  collapsedTemplates.set(literals, collapsed);
  return collapsed;
}

/** A template tag that escapes its values and collapses the template's indentation. */
export function html(literals: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  const parts = collapseIndentation(literals).map(
    (literal, index) => literal + serializeValue(values[index]),
  );
  return new Markup(parts.join(''));
}
