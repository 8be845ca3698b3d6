import { addBusinessDays } from '@marchante/domain';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Screen } from '@/components/templates/Screen';
import { useWorkbookExport } from '@/hooks/accounting/useWorkbookExport';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { ExportFooter } from '../shared/ExportFooter';
import { MonthField } from '../shared/MonthField';
import { OfflineTotalsNotice } from '../shared/OfflineTotalsNotice';

const SHEETS = [
  { name: 'summary', icon: 'sigma', tone: 'accent' },
  { name: 'taxes', icon: 'percent-outline', tone: 'accent' },
  { name: 'sales', icon: 'receipt-text-outline', tone: 'accent' },
  { name: 'expenses', icon: 'wallet-outline', tone: 'warning' },
  { name: 'purchases', icon: 'truck-outline', tone: 'info' },
  { name: 'closes', icon: 'cash-register', tone: 'success' },
  { name: 'cash', icon: 'cash', tone: 'success' },
] as const;

/** The last month that has ended, which is the one that gets declared, unless the store is newer. */
function useDefaultMonth(): string {
  const { getDate, getToday } = useFormat();
  const firstMonth = getDate(useStoreProfile().createdAtMs).slice(0, 7);
  const previousMonth = addBusinessDays(`${getToday().slice(0, 7)}-01`, -1).slice(0, 7);
  return firstMonth > previousMonth ? firstMonth : previousMonth;
}

export function AccountantExportScreen() {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const defaultMonth = useDefaultMonth();
  const [month, setMonth] = useState(useScreenParams<'AccountantExport'>()?.month ?? defaultMonth);
  const { isCached, shareWorkbook } = useWorkbookExport(month);

  return (
    <Screen
      title={t('navigation.routes.AccountantExport')}
      footer={
        <ExportFooter
          label={t('accounting.share')}
          isCached={isCached}
          offlineMessage={t('importExport.export.oldMonth')}
          onShare={shareWorkbook}
        />
      }
    >
      <Text color="secondary">{t('accounting.hint')}</Text>
      <MonthField value={month} onChange={setMonth} />
      {getToday().startsWith(month) && <Notice message={t('accounting.runningMonth')} />}
      {isCached && <OfflineTotalsNotice />}
      <RowGroup>
        {SHEETS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`accounting.sheets.${name}.name`)}
            subtitle={t(`accounting.sheets.${name}.hint`)}
            leading={<IconTile icon={icon} tone={tone} size={36} />}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
