/** Code page 850 holds all of Latin-1's visible characters. */
const UNPRINTABLE_CHARACTER = /[^\n\u0020-\u007e\u00a1-\u00ff]/gu;
const SPACE_OR_CONTROL = /[\s\p{Cc}]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const REPLACEMENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '−': '-',
  '•': '·',
  '›': '>',
  '→': '->',
  '€': 'EUR',
};

function replaceCharacter(character: string): string {
  if (SPACE_OR_CONTROL.test(character)) return ' ';
  const replacement =
    REPLACEMENTS[character] ??
    character.normalize('NFKD').replace('\u2044', '/').replace(UNPRINTABLE_CHARACTER, '');
  return replacement || (LETTER_OR_DIGIT.test(character) ? '?' : '');
}

/**
 * Returns `text` in characters that a printer has. An emoji is left out, and a control character becomes a space, so
 * that no name can be a printer command.
 */
export const toPrintableText = (text: string) =>
  text.normalize('NFC').replace(UNPRINTABLE_CHARACTER, replaceCharacter).trim();
