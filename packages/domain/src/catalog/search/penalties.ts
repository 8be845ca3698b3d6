/**
 * A product's rank is the length of its name plus the penalties of its match; the lowest comes first. The penalties
 * from `variation` up exceed any sum of the smaller ones, so a name that matches as typed precedes all others.
 */
export const PENALTIES = {
  exactCode: -1_000,
  missingLinkingWord: 500,
  prefix: 1_000,
  notFirstWord: 2_000,
  /** Another number or gender, words joined or split, a number in words, or a part of a code. */
  variation: 100_000,
  /** The query has a size, and the name states none. */
  missingSize: 300_000,
  sound: 400_000,
  category: 600_000,
  typo: 2_000_000,
};
