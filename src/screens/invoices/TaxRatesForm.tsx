import type {
  TaxRate,
  TaxRateGroup,
  TaxRateQuestion,
  UnlistedTaxRate,
  UnratedItem,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useTaxRatesForm } from '@/hooks/invoices/useTaxRates';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n/useTranslation';

import { TaxRateGroupRow, TaxRateQuestionRow } from './TaxRateRows';

interface TaxRatesFormProps {
  items: readonly UnratedItem[];
  /** An earlier invoice's rates for unlisted items, which become suggestions. */
  earlierRates: readonly UnlistedTaxRate[];
  /** The products' rates are saved by then. */
  onConfirmed(unlistedTaxRates: UnlistedTaxRate[]): void;
}

/** An invoice's first step when something was sold without an IVA rate. */
export function TaxRatesForm({ items, earlierRates, onConfirmed }: TaxRatesFormProps) {
  const { t } = useTranslation();
  const form = useTaxRatesForm(items, earlierRates);
  const { groups, unansweredCount } = form;
  const [expandedId, setExpandedId] = useState<string>();
  useDiscardGuard(form.isDirty);
  const confirm = useAction(async () => onConfirmed(await form.saveAnswers()));

  const rows = groups.flatMap((group) => [
    group,
    ...(group.id === expandedId ? group.questions : []),
  ]);

  function renderRow(row: TaxRateGroup | TaxRateQuestion) {
    const selection = 'questions' in row ? row.questions : [row];
    const choice = {
      value: form.getSharedAnswer(selection),
      onChange: (taxRate: TaxRate) => form.chooseRate(selection, taxRate),
    };
    if (!('questions' in row)) return <TaxRateQuestionRow question={row} {...choice} />;
    const isExpanded = row.id === expandedId;
    return (
      <TaxRateGroupRow
        group={row}
        isExpanded={isExpanded}
        onToggle={() => setExpandedId(isExpanded ? undefined : row.id)}
        {...choice}
      />
    );
  }

  return (
    <Screen
      title={t('invoices.taxRates.title')}
      layout="fill"
      footer={
        <Button
          label={
            unansweredCount > 0
              ? t('invoices.taxRates.unanswered', { count: unansweredCount })
              : t('invoices.taxRates.confirm')
          }
          disabled={unansweredCount > 0}
          isLoading={confirm.isRunning}
          onPress={confirm.run}
        />
      }
    >
      <CardList
        items={rows}
        extraData={form}
        getKey={(row) => row.id}
        renderRow={renderRow}
        header={
          <Column>
            <Text color="secondary">{t('invoices.taxRates.intro')}</Text>
            <Notice message={t('invoices.taxRates.guide')} />
          </Column>
        }
        footer={
          <Text variant="caption" color="secondary">
            {t('invoices.taxRates.scope')}
          </Text>
        }
      />
    </Screen>
  );
}
