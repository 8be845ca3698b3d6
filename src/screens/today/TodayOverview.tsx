import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { useAttention, type Attention } from '@/hooks/today/useAttention';
import { useTodaySales } from '@/hooks/today/useTodaySales';
import { useIsCopyIncomplete, useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { TodayCard } from './TodayCard';
import { useAttentionRows } from './useAttentionRows';
import { TomorrowVisitRow } from '../purchasing/PurchasingAlerts';
import { UncostedSalesNotice } from '../reports/UncostedSalesNotice';
import { IncompleteCopyNotice } from '../shared/IncompleteCopyNotice';
import { UnattachedChargeNotice } from '../terminals/UnattachedChargeNotice';

function AttentionRows({ attention }: { attention: Attention }) {
  const { t } = useTranslation();
  const rows = useAttentionRows(attention);
  const { visits, hasUnattachedCharge } = attention;
  const isEmpty = rows.length === 0 && visits.length === 0 && !hasUnattachedCharge;
  return (
    <>
      {hasUnattachedCharge && <UnattachedChargeNotice />}
      <RowGroup>
        {visits.map((visit) => (
          <TomorrowVisitRow key={visit.supplier.id} visit={visit} />
        ))}
        {rows.map(({ icon, tone, ...row }) => (
          <ListRow key={icon} hasChevron leading={<IconTile icon={icon} tone={tone} />} {...row} />
        ))}
        {isEmpty && (
          <ListRow
            title={t('today.attention.emptyTitle')}
            subtitle={t('today.attention.emptyMessage')}
            leading={<IconTile icon="check" tone="success" />}
          />
        )}
      </RowGroup>
    </>
  );
}

function AttentionSection() {
  const { t } = useTranslation();
  const attention = useAttention();
  return (
    <Section title={t('today.attention.title')}>
      {attention ? <AttentionRows attention={attention} /> : <SkeletonRows rowCount={1} />}
    </Section>
  );
}

function TodaySections() {
  const sales = useTodaySales();
  return (
    <>
      <TodayCard {...sales} />
      <UncostedSalesNotice costRecords={sales.summaries} />
      {/* A new day changes what is due, with no change in any document. */}
      <AttentionSection key={sales.today} />
    </>
  );
}

/** For the owner. It shows no figure while any of the store's documents can be missing. */
export function TodayOverview() {
  const isLoading = useIsLoadingDocuments();
  const isCopyIncomplete = useIsCopyIncomplete();
  if (isLoading) return <SkeletonRows rowCount={3} />;
  if (isCopyIncomplete) return <IncompleteCopyNotice />;
  return <TodaySections />;
}
