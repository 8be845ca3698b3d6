export type { Pictogram, PictogramGroup } from './keywords';
export * from './matchPictogram';
export { getPictogramSvg, PICTOGRAMS, type PictogramEntry } from './pictograms';
export * from './productAppearance';
