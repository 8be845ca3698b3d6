import { foldText, getHashBucket } from '@marchante/domain';

import type { IconName } from './icons';
import type { Tone } from './tokens';

interface CategoryAppearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: [pattern: RegExp, icon: IconName, tone: Tone][] = [
  [/cerveza|licor|vino|beer|wine/, 'glass-mug-variant', 'warning'],
  [/bebida|refresco|agua|jugo|drink/, 'bottle-soda-classic-outline', 'info'],
  [/lacteo|leche|queso|cremeria|dairy/, 'cup-outline', 'accent'],
  [/huevo|egg/, 'egg-outline', 'warning'],
  [/fruta|fruit/, 'food-apple-outline', 'danger'],
  [/verdura|vegetable|produce/, 'carrot', 'success'],
  [/carne|salchich|embutido|pollo|meat/, 'food-drumstick-outline', 'danger'],
  [/zapat|calzado|tenis|shoe/, 'shoe-sneaker', 'info'],
  [/ropa|playera|pantalon|cloth/, 'tshirt-crew-outline', 'accent'],
  [/\bpan|tortill|bread|baker/, 'bread-slice-outline', 'warning'],
  [/botana|fritura|snack/, 'peanut-outline', 'warning'],
  [/dulce|galleta|candy/, 'candy-outline', 'danger'],
  [/limpieza|hogar|clean/, 'spray-bottle', 'info'],
  [/higiene|cuidado|farmacia/, 'hand-wash-outline', 'success'],
  [/mascota|\bpet/, 'paw-outline', 'accent'],
  [/granel|semilla|grano/, 'barley', 'warning'],
  [/abarrote|despensa|enlatado|grocer/, 'basket-outline', 'success'],
];

const FALLBACK_TONES: Tone[] = ['accent', 'info', 'success', 'warning'];

/** Categories are free text, so the icon and tone follow from the words in the name. */
export function getCategoryAppearance(category: string): CategoryAppearance {
  const name = foldText(category);
  const match = APPEARANCES.find(([pattern]) => pattern.test(name));
  if (match) return { icon: match[1], tone: match[2] };
  return {
    icon: 'tag-outline',
    tone: FALLBACK_TONES[getHashBucket(name, FALLBACK_TONES.length)] ?? 'accent',
  };
}
