import { formatVariantName, type StoreDocument } from '@marchante/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useTranslation } from '@/i18n/useTranslation';

import type { EditorProps } from './fields';
import { VariantDetailsSheet } from './VariantDetailsSheet';
import { formatTypedAmount } from './variantText';
import { ProductPicture } from '../../shared/ProductPicture';
import { StockLabel } from '../../shared/StockLabel';

/** The variant that a scan or a search named. It opens that variant's own barcode, price and cost. */
export function SelectedVariantRow({
  editor,
  product,
}: EditorProps & { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [cells, modelPrice] = useWatch({
    control: editor.form.control,
    name: ['variants', 'presentations.0.price'],
  });
  const index = cells.findIndex(({ productId }) => productId === product.id);
  const cell = cells[index];
  if (!cell) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          title={formatVariantName('', cell)}
          subtitle={t('catalog.variants.selectedHint')}
          leading={<ProductPicture product={product} />}
          value={formatTypedAmount(cell.price) ?? formatTypedAmount(modelPrice)}
          trailing={<StockLabel product={product} />}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <VariantDetailsSheet editor={editor} index={index} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
