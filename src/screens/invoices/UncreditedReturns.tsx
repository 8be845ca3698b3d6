import { formatMoney, sumReturnLines } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useDocumentQuery } from '@/hooks/useDocumentQuery';
import { useFormat } from '@/hooks/useFormat';

/** The returns and voids that an invoice does not reflect. A global invoice lists its sales nowhere else. */
export function UncreditedReturns({ returnIds }: { returnIds: string[] }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { documents: saleReturns } = useDocumentQuery({
    collection: 'saleReturns',
    ids: returnIds,
  });
  if (saleReturns.length === 0) return null;
  return (
    <Section title={t('invoices.issues.changes')}>
      <RowGroup>
        {saleReturns.map(({ id, type, receiptNumber, createdAtMs, lines }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="keyboard-return" tone="warning" />}
            title={`${t(`shifts.activity.${type}`)} · ${receiptNumber}`}
            subtitle={formatDayAndTime(createdAtMs)}
            value={formatMoney(-sumReturnLines(lines))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
