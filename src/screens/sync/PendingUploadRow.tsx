import { getItemType } from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { useItemSummary } from '@/hooks/sync/useItemSummary';
import { useItemTexts } from '@/hooks/sync/useItemTexts';
import type { PendingRow } from '@/hooks/sync/usePendingUploads';
import { useFormat } from '@/hooks/useFormat';
import { translateErrorCode } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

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
  const { title, subject, value } = useItemTexts(getItemType(item), useItemSummary(item));
  const details = [
    formatDayAndTime(item.createdAtMs),
    includesOpening && t('sync.includesOpening'),
    item.lastError && t('sync.attempts', { count: item.attempts }),
  ]
    .filter(Boolean)
    .join(' · ');
  const tone = item.isRejected ? 'danger' : 'warning';

  return (
    <>
      <ListRow
        title={title}
        subtitle={subject ? `${subject}\n${details}` : details}
        value={value}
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
