import { formatCount, type ImportKind } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Column } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import type { ImportPlan } from '@/hooks/importExport/useImport';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { groupByOutcome, OUTCOMES } from './planEntries';

interface DoneStepProps {
  kind: ImportKind;
  plan: ImportPlan;
  onUndo(): void;
}

export function DoneStep({ kind, plan, onUndo }: DoneStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const entries = useMemo(() => groupByOutcome(plan), [plan]);
  const records =
    'customers' in plan
      ? plan.customers.map(({ after }) => after)
      : plan.products.map(({ details }) => details);
  const archivedCount = records.filter(({ isArchived }) => isArchived).length;
  const sentences = [
    archivedCount < records.length && t(`importExport.import.${kind}.doneMessage`),
    !isOnline && t('importExport.import.doneOffline'),
  ];

  return (
    <Screen
      title={t(`importExport.import.${kind}.title`)}
      footer={
        <>
          <Button
            variant="plain"
            icon="undo"
            label={t('importExport.import.undo.action')}
            onPress={onUndo}
          />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Column fill justify="center">
        <Column gap="none">
          <EmptyState
            icon="check"
            tone="success"
            title={t(`importExport.import.${kind}.doneTitle`)}
            message={sentences.filter(Boolean).join(' ')}
          />
          <Card>
            {OUTCOMES.filter((outcome) => entries[outcome].length > 0).map((outcome) => (
              <ValueRow
                key={outcome}
                label={t(`importExport.import.outcomes.${outcome}`)}
                value={formatCount(entries[outcome].length)}
              />
            ))}
            {archivedCount > 0 && (
              <ValueRow
                label={t('importExport.import.doneArchived')}
                value={formatCount(archivedCount)}
                valueColor="warning"
              />
            )}
          </Card>
        </Column>
      </Column>
    </Screen>
  );
}
