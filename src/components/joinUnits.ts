const SPACE_BEFORE_UNIT = /(\d) (?=(?:ml|l|lt|mg|g|gr|kg|oz|cm|m|pzas?|pcs?)(?:[\s,.:;)?]|$))/gi;

/** Joins each number and its unit, as in `600 ml`, with a no-break space. */
export function joinUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');
}
