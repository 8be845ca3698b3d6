import {
  formatMoney,
  getDefaultPresentation,
  type PlannedProduct,
  type ProductEdit,
  type SkippedRow,
} from '@marchante/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { getSkipMessage } from '@/i18n/skipReasons';

import { ProductPicture } from '../shared/ProductPicture';

function describeEdit(t: TFunction, { details, presentations, cost }: ProductEdit): string {
  const { name, barcodes, category, ...otherDetails } = details;
  const labels = [
    Object.keys(presentations).length > 0 && t('importExport.fields.price'),
    cost && t('importExport.fields.cost'),
    name && t('importExport.fields.name'),
    barcodes && t('importExport.fields.barcode'),
    category && t('importExport.fields.category'),
    Object.keys(otherDetails).length > 0 && t('importExport.import.otherFields'),
  ];
  return labels.filter(Boolean).join(', ');
}

export function PlannedProductRow({ planned }: { planned: PlannedProduct }) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const { row, details, current, change } = planned;
  const { priceCents, kind, label } = getDefaultPresentation(details);
  const unitLabel = label === t(`catalog.kinds.${kind}`) ? undefined : label;

  function getDetail(): string | undefined {
    if (change?.op === 'create' && change.startingStockMilli !== null)
      return formatStock(change.startingStockMilli, details.baseUnit);
    const previousCents = current ? getDefaultPresentation(current).priceCents : priceCents;
    return previousCents === priceCents
      ? undefined
      : t('catalog.prices.previous', { price: formatMoney(previousCents) });
  }

  const summary = change?.op === 'update' ? describeEdit(t, change) : details.barcodes[0];
  return (
    <ListRow
      title={details.name}
      subtitle={[t('importExport.import.row', { row }), unitLabel, summary]
        .filter(Boolean)
        .join(' · ')}
      leading={<ProductPicture product={details} />}
      value={details.isOpenPrice ? t('catalog.list.openPrice') : formatMoney(priceCents)}
      detail={getDetail()}
    />
  );
}

export function SkippedRowItem({ skipped }: { skipped: SkippedRow }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={[t('importExport.import.row', { row: skipped.row }), skipped.name]
        .filter(Boolean)
        .join(' · ')}
      subtitle={getSkipMessage(t, skipped)}
      leading={<IconTile icon="alert-outline" tone="warning" />}
    />
  );
}
