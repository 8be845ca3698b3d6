import {
  formatMoney,
  formatSignedMoney,
  sumCents,
  type ShiftActivity,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { useShiftActivity } from '@/hooks/shifts/useShiftActivity';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import type { IconName } from '@/theme/icons';

import { MissingDocumentsNotice } from '../shared/MissingDocumentsNotice';

const COLLAPSED_ROW_COUNT = 8;

const ACTIVITY_ICONS: Record<ShiftActivity['type'], IconName> = {
  sale: 'cart-outline',
  void: 'cancel',
  return: 'arrow-u-left-top',
  customerPayment: 'hand-coin-outline',
  customerPaymentVoid: 'cancel',
  cashIn: 'cash-plus',
  cashOut: 'cash-minus',
};

function ActivityRow({ entry }: { entry: ShiftActivity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const { type, amountCents, createdAtMs, saleId, customerId } = entry;
  const customer = useDocument('customers', customerId);
  const description = customer?.name ?? entry.description;
  const typeLabel = t(`shifts.activity.${type}`);

  function getPressHandler() {
    if (saleId) return () => navigation.navigate('SaleDetail', { saleId });
    return customerId ? () => navigation.navigate('CustomerDetail', { customerId }) : undefined;
  }

  return (
    <ListRow
      title={description ?? typeLabel}
      subtitle={[description && typeLabel, formatTime(createdAtMs)].filter(Boolean).join(' · ')}
      value={formatSignedMoney(amountCents)}
      leading={
        <IconTile icon={ACTIVITY_ICONS[type]} tone={amountCents < 0 ? 'warning' : 'success'} />
      }
      onPress={getPressHandler()}
    />
  );
}

interface ActivitySectionProps {
  title: string;
  activity: ShiftActivity[];
  /** Shown above the rows. */
  children?: ReactNode;
}

function ActivitySection({ title, activity, children }: ActivitySectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (activity.length === 0) return null;

  const visibleActivity = isExpanded ? activity : activity.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={title}>
      {children}
      <RowGroup>
        {visibleActivity.map((entry) => (
          <ActivityRow key={`${entry.type}_${entry.id}`} entry={entry} />
        ))}
      </RowGroup>
      {visibleActivity.length < activity.length && (
        <Button
          variant="plain"
          label={t('shifts.activity.showAll', { count: activity.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

/** What arrived after the shift closed, then the movements that its totals include. */
export function ShiftActivityList({ shift }: { shift: StoreDocument<'shifts'> }) {
  const { t } = useTranslation();
  const { activity, ...progress } = useShiftActivity(shift);
  const lateActivity = activity.filter((entry) => entry.isLate);
  const lateCashCents = sumCents(lateActivity.map((entry) => entry.cashCents));
  if (progress.isLoading) return <SkeletonRows rowCount={2} />;
  return (
    <>
      <MissingDocumentsNotice progress={progress} title={t('shifts.activity.loadFailed')} />
      <ActivitySection title={t('shifts.activity.lateTitle')} activity={lateActivity}>
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t('shifts.activity.lateMessage', { amount: formatMoney(lateCashCents) })}
        />
      </ActivitySection>
      <ActivitySection
        title={t('shifts.activity.title')}
        activity={activity.filter((entry) => !entry.isLate)}
      />
    </>
  );
}
