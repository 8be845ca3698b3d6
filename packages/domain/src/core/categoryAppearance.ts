import { foldText, getHashBucket } from './text';

/** A pattern of the folded name, a Material Community icon and a tone. */
const APPEARANCES = [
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
] as const;

const FALLBACK_TONES = ['accent', 'info', 'success', 'warning'] as const;

export interface CategoryAppearance {
  icon: (typeof APPEARANCES)[number][1] | 'tag-outline';
  tone: (typeof APPEARANCES)[number][2];
}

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
