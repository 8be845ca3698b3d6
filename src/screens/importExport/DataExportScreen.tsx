import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { SelectionMark } from '@/components/atoms/SelectionMark';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Screen } from '@/components/templates/Screen';
import { useDataExport, type ExportKind } from '@/hooks/importExport/useDataExport';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { ExportFooter } from '../shared/ExportFooter';
import { MonthField } from '../shared/MonthField';

const KINDS = [
  { kind: 'products', icon: 'tag-outline', tone: 'info' },
  { kind: 'sales', icon: 'receipt-text-outline', tone: 'accent' },
  { kind: 'customers', icon: 'account-multiple-outline', tone: 'success' },
  { kind: 'layaways', icon: 'tag-heart-outline', tone: 'accent' },
  { kind: 'closes', icon: 'cash-register', tone: 'warning' },
] as const;

export function DataExportScreen() {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const [selectedKind, setSelectedKind] = useState<ExportKind>('products');
  const [month, setMonth] = useState(getToday().slice(0, 7));
  const { shareExport, isCachedByKind } = useDataExport(month);

  return (
    <Screen
      title={t('navigation.routes.DataExport')}
      footer={
        <ExportFooter
          label={t('importExport.export.share')}
          isCached={isCachedByKind[selectedKind]}
          offlineMessage={t(
            `importExport.export.${selectedKind === 'sales' ? 'oldMonth' : 'oldCloses'}`,
          )}
          onShare={() => shareExport(selectedKind)}
        />
      }
    >
      <Text color="secondary">{t('importExport.export.hint')}</Text>
      <RowGroup>
        {KINDS.map(({ kind, icon, tone }) => (
          <Touchable
            key={kind}
            role="radio"
            aria-label={t(`importExport.export.kinds.${kind}.title`)}
            aria-checked={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          >
            <ListRow
              title={t(`importExport.export.kinds.${kind}.title`)}
              subtitle={t(`importExport.export.kinds.${kind}.hint`)}
              leading={<IconTile icon={icon} tone={tone} />}
              trailing={<SelectionMark type="radio" isSelected={kind === selectedKind} />}
            />
          </Touchable>
        ))}
      </RowGroup>
      {selectedKind === 'sales' && <MonthField value={month} onChange={setMonth} />}
    </Screen>
  );
}
