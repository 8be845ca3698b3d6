import { getCategoryAppearance, type PromotionTarget } from '@marchante/domain';

import { IconTile } from '@/components/atoms/IconTile';
import type { TargetDescription } from '@/hooks/pricing/useTargetDescription';

import { ProductPicture } from '../shared/ProductPicture';

interface TargetPictureProps extends Pick<TargetDescription, 'product'> {
  target: PromotionTarget;
}

export function TargetPicture({ target, product }: TargetPictureProps) {
  return target.type === 'category' ? (
    <IconTile {...getCategoryAppearance(target.category)} />
  ) : (
    <ProductPicture product={product} />
  );
}
