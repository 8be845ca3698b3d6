import { PICTOGRAM_KEYWORDS, type Pictogram, type PictogramGroup } from './keywords';
import svgBodies from './svgBodies.json';

export interface PictogramEntry {
  name: Pictogram;
  group: PictogramGroup;
  /** In Spanish. The first is the label. */
  keywords: string[];
}

export const splitPhrases = (text: string) => text.split(',').map((phrase) => phrase.trim());

/** In the order of the picker. */
export const PICTOGRAMS = Object.entries(PICTOGRAM_KEYWORDS).flatMap(([group, keywordsByName]) =>
  Object.entries(keywordsByName).map(
    ([name, keywords]) => ({ name, group, keywords: splitPhrases(keywords) }) as PictogramEntry,
  ),
);

/** False for a name that only a newer app has. */
export const isPictogram = (name: string): name is Pictogram => Object.hasOwn(svgBodies, name);

/** A complete SVG document with no size of its own. */
export const getPictogramSvg = (pictogram: Pictogram) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${svgBodies[pictogram]}</svg>`;
