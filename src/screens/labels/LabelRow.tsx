import { listLabelBarcodes, type StoreDocument } from '@marchante/domain';

import { IconButton } from '@/components/atoms/IconButton';
import { ListRow } from '@/components/molecules/ListRow';
import { Stepper } from '@/components/molecules/Stepper';
import { useTranslation } from '@/i18n/useTranslation';

import { formatProductPrice } from '../checkout/formatUnitPrice';
import { ProductPicture } from '../shared/ProductPicture';

interface LabelRowProps {
  product: StoreDocument<'products'>;
  count: number;
  onStep(step: 1 | -1): void;
  onPressCount(): void;
}

export function LabelRow({ product, count, onStep, onPressCount }: LabelRowProps) {
  const { t } = useTranslation();
  const { name } = product;
  const codeStatus = listLabelBarcodes(product).length === 0 && t('labels.filters.uncoded');
  return (
    <ListRow
      title={name}
      subtitle={[formatProductPrice(t, product), codeStatus].filter(Boolean).join(' · ')}
      leading={<ProductPicture product={product} />}
      trailing={
        count > 0 ? (
          <Stepper label={name} value={String(count)} onStep={onStep} onPressValue={onPressCount} />
        ) : (
          <IconButton
            isRepeatable
            icon="plus"
            variant="secondary"
            label={t('labels.add', { name })}
            onPress={() => onStep(1)}
          />
        )
      }
    />
  );
}
