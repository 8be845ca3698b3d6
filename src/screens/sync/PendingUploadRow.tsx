import {
  buildSaleLine,
  formatMoney,
  getItemType,
  isItemOfType,
  sumCents,
  type OutboxItem,
} from '@marchante/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import type { PendingRow } from '@/hooks/sync/usePendingUploads';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { translateErrorCode } from '@/i18n/errorMessages';
import { getItemTypeLabel } from '@/i18n/itemTypeLabels';
import { SPACING } from '@/theme/tokens';

function getAmount(item: OutboxItem): string | undefined {
  if (isItemOfType(item, 'sale.create'))
    return formatMoney(sumCents(item.payload.lines.map((line) => buildSaleLine(line).totalCents)));
  if (isItemOfType(item, 'cashMovement.create') || isItemOfType(item, 'customerPayment.create'))
    return formatMoney(item.payload.amountCents);
  if (isItemOfType(item, 'shiftClose.create') || isItemOfType(item, 'forcedClose.create'))
    return formatMoney(item.payload.countedCashCents);
  return undefined;
}

interface PendingUploadRowProps {
  row: PendingRow;
  /** Offered for a rejected item. */
  onDiscard?(rowTitle: string): void;
}

export function PendingUploadRow({
  row: { item, includesOpening },
  onDiscard,
}: PendingUploadRowProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const product = useDocument('products', item.entityId);
  const customer = useDocument('customers', item.entityId);

  const typeLabel = getItemTypeLabel(t, getItemType(item));
  const title = isItemOfType(item, 'sale.create')
    ? `${typeLabel} ${item.payload.receiptNumber}`
    : typeLabel;
  const subjectName = isItemOfType(item, 'product.create')
    ? item.payload.details.name
    : (product ?? customer)?.name;
  const details = [
    subjectName,
    formatDayAndTime(item.createdAtMs),
    includesOpening && t('sync.includesOpening'),
    item.lastError && t('sync.attempts', { count: item.attempts }),
  ];
  const tone = item.isRejected ? 'danger' : 'warning';

  return (
    <>
      <ListRow
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
        value={getAmount(item)}
        leading={
          <IconTile icon={item.isRejected ? 'alert-circle-outline' : 'clock-outline'} tone={tone} />
        }
      />
      {item.lastError ? (
        <Row gap="md" style={styles.error}>
          <Text variant="caption" color={tone} fill>
            {translateErrorCode(t, item.lastError)}
          </Text>
          {item.isRejected && onDiscard && (
            <Badge
              tone="danger"
              icon="trash-can-outline"
              label={t('sync.discard.action')}
              onPress={() => onDiscard(title)}
            />
          )}
        </Row>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: 14, paddingBottom: SPACING.md } });
