type Rule = [pattern: RegExp, replacement: string];

/** Gives one spelling to each sound of Mexican Spanish. `C` is the sound of `ch`. The order matters. */
const SPANISH_RULES: Rule[] = [
  [/t?[cs]h/g, 'C'],
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/qu(?=[eiy])|[cq]/g, 'k'],
  [/x|ks/g, 's'],
  [/g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/gu(?=[ao])|w|^o(?=a)/g, 'u'],
  [/h/g, ''],
  [/v/g, 'b'],
  [/ll|y/g, 'i'],
  [/m(?=[bp])/g, 'n'],
  [/(.)\1+/g, '$1'],
  // `Sprite` is said `esprait`, and `Yoplait` is said `yoplei`.
  [/^es(?=[^aeiou])/, 's'],
  [/ai/g, 'ei'],
];

/** Respells an English word as a Spanish speaker would write its sound: `light` as `lait`. */
const ENGLISH_RULES: Rule[] = [
  [/igh/g, 'ai'],
  [/ee|ea/g, 'i'],
  [/oo/g, 'u'],
  [/ow/g, 'au'],
  [/ce$/, 'se'],
  [/a([^aeiou])e(s?)$/, 'ei$1$2'],
  [/i([^aeiou])e(s?)$/, 'ai$1$2'],
  [/ue$/, 'u'],
  [/^j/, 'y'],
  [/^h/, 'j'],
  [/ll/g, 'l'],
];

const applyRules = (word: string, rules: Rule[]) =>
  rules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);

/** Folded words that sound alike in Spanish have the same key: `zanahoria` and `sanaoria`. */
export const getSoundKey = (word: string) => applyRules(word, SPANISH_RULES);

/** The keys of a catalog word read as Spanish, with the `x` of `Oaxaca`, and as English, as many brands are. */
export function getSoundKeys(word: string): string[] {
  const readings = new Set([word, word.replace(/x/g, 'j'), applyRules(word, ENGLISH_RULES)]);
  return [...readings].map(getSoundKey);
}
