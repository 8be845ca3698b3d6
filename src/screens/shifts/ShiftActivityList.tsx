import { formatMoney, sumCents, type ShiftActivity, type StoreDocument } from '@marchante/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { useShiftActivity } from '@/hooks/shifts/useShiftActivity';
import { useTranslation } from '@/i18n/useTranslation';

import { ShiftActivityRow } from './ShiftActivityRow';
import { MissingDocumentsNotice } from '../shared/MissingDocumentsNotice';

const COLLAPSED_ROW_COUNT = 8;

interface ActivitySectionProps {
  title: string;
  activity: ShiftActivity[];
  shiftMemberId: string;
  /** Shown above the rows. */
  children?: ReactNode;
}

function ActivitySection({ title, activity, shiftMemberId, children }: ActivitySectionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (activity.length === 0) return null;

  const visibleActivity = isExpanded ? activity : activity.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={title}>
      {children}
      <RowGroup>
        {visibleActivity.map((entry) => (
          <ShiftActivityRow
            key={`${entry.type}_${entry.id}`}
            entry={entry}
            shiftMemberId={shiftMemberId}
          />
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
      <ActivitySection
        title={t('shifts.activity.lateTitle')}
        activity={lateActivity}
        shiftMemberId={shift.memberId}
      >
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t('shifts.activity.lateMessage', { amount: formatMoney(lateCashCents) })}
        />
      </ActivitySection>
      <ActivitySection
        title={t('shifts.activity.title')}
        activity={activity.filter((entry) => !entry.isLate)}
        shiftMemberId={shift.memberId}
      />
    </>
  );
}
