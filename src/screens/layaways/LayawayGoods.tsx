import { formatMoney, ONE_UNIT, type SaleLine } from '@marchante/domain';

import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { describeStoredLine } from '@/hooks/pricing/saleLineRows';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { ProductPicture } from '../shared/ProductPicture';

function GoodsRow({ line }: { line: SaleLine }) {
  const { t } = useTranslation();
  const product = useDocument('products', line.productId);
  const isOnePiece =
    !line.kind && line.presentationKind === 'piece' && line.quantityMilli === ONE_UNIT;
  return (
    <ListRow
      title={isOnePiece ? line.name : describeStoredLine(t, line)}
      leading={<ProductPicture product={product} />}
      value={formatMoney(line.totalCents)}
    />
  );
}

export function LayawayGoods({ lines }: { lines: readonly SaleLine[] }) {
  return (
    <RowGroup>
      {lines.map((line, index) => (
        <GoodsRow key={index} line={line} />
      ))}
    </RowGroup>
  );
}
