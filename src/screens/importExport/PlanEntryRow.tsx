import {
  formatMoney,
  formatPhoneNumber,
  getDefaultPresentation,
  getSaleUnit,
  getUnitSymbol,
  type PlannedCustomer,
  type PlannedProduct,
  type SkippedRow,
} from '@marchante/domain';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import {
  describeCustomerChanges,
  describeProductChanges,
  formatWholesale,
} from './describeChanges';
import type { PlanEntry } from './planEntries';
import { CustomerAvatar } from '../customers/CustomerAvatar';
import { ProductPicture } from '../shared/ProductPicture';

const joinParts = (parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

function ProductRow({ planned }: { planned: PlannedProduct }) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const { row, details, change, wholesale, supplier } = planned;
  const picture = <ProductPicture product={details} />;
  const changes = describeProductChanges(t, planned);
  if (changes) return <ListRow title={details.name} subtitle={changes} leading={picture} />;

  const { priceCents, kind, label } = getDefaultPresentation(details);
  const price = [formatMoney(priceCents), getUnitSymbol(getSaleUnit(kind))].filter(Boolean);
  const stockMilli = change?.op === 'create' ? change.startingStockMilli : null;
  const lines = [
    joinParts([
      t('importExport.import.row', { row }),
      details.isArchived && t('importExport.fields.isArchived'),
      label !== t(`catalog.kinds.${kind}`) && label,
      details.barcodes[0],
    ]),
    wholesale && formatWholesale(t, wholesale.terms.rule),
    supplier?.name,
  ];
  return (
    <ListRow
      title={details.name}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={picture}
      value={details.isOpenPrice ? t('catalog.list.openPrice') : price.join(' / ')}
      detail={stockMilli === null ? undefined : formatStock(stockMilli, details.baseUnit)}
    />
  );
}

function CustomerRow({ planned }: { planned: PlannedCustomer }) {
  const { t } = useTranslation();
  const { row, before, after } = planned;
  const hasNewDebt = !before && after.openingBalanceCents > 0;
  return (
    <ListRow
      title={after.name}
      subtitle={
        describeCustomerChanges(t, planned) ||
        joinParts([
          t('importExport.import.row', { row }),
          after.isArchived && t('importExport.fields.isArchived'),
          after.phoneNumber && formatPhoneNumber(after.phoneNumber),
        ])
      }
      leading={<CustomerAvatar name={after.name} />}
      value={hasNewDebt ? formatMoney(after.openingBalanceCents) : undefined}
      detail={hasNewDebt ? t('importExport.fields.debt') : undefined}
    />
  );
}

function SkippedRowItem({ skipped }: { skipped: SkippedRow }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={joinParts([t('importExport.import.row', { row: skipped.row }), skipped.name])}
      subtitle={t(`importExport.skipReasons.${skipped.reason}`)}
      leading={<IconTile icon="table-row-remove" tone="warning" />}
    />
  );
}

export function PlanEntryRow({ entry }: { entry: PlanEntry }) {
  if ('reason' in entry) return <SkippedRowItem skipped={entry} />;
  return 'customerId' in entry ? <CustomerRow planned={entry} /> : <ProductRow planned={entry} />;
}
