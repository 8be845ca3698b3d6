import {
  formatMoney,
  taxRateSchema,
  type TaxRate,
  type TaxRateGroup,
  type TaxRateQuestion,
} from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

const LISTED_NAME_COUNT = 3;

interface RateChoiceProps {
  value: TaxRate | null;
  onChange(taxRate: TaxRate): void;
}

const formatName = ({ name, unitPriceCents }: TaxRateQuestion) =>
  unitPriceCents === null ? name : `${name} (${formatMoney(unitPriceCents)})`;

function RateChoice({ value, onChange }: RateChoiceProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl<TaxRate | null>
      choices={taxRateSchema.options.map((rate) => ({
        value: rate,
        label: t(`catalog.taxRates.${rate}`),
      }))}
      value={value}
      onChange={(rate) => rate && onChange(rate)}
    />
  );
}

interface TaxRateGroupRowProps extends RateChoiceProps {
  group: TaxRateGroup;
  isExpanded: boolean;
  onToggle(): void;
}

export function TaxRateGroupRow({ group, isExpanded, onToggle, ...choice }: TaxRateGroupRowProps) {
  const { t } = useTranslation();
  const { category, questions } = group;
  const names = questions.slice(0, LISTED_NAME_COUNT).map(formatName).join(', ');
  const otherCount = questions.length - LISTED_NAME_COUNT;
  const isSuggested = choice.value !== null && choice.value === questions[0]?.suggestion;
  return (
    <Column gap="sm" style={styles.row}>
      <Column gap="none">
        <Row wrap justify="space-between">
          <Text variant="bodyStrong" role="heading">
            {category === null
              ? t('invoices.taxRates.unlisted')
              : category || t('invoices.taxRates.uncategorized')}
          </Text>
          {isSuggested && <Badge tone="accent" label={t('invoices.taxRates.suggested')} />}
        </Row>
        <Text variant="caption" color="secondary">
          {otherCount > 0
            ? t('invoices.taxRates.namesAndMore', { names, count: otherCount })
            : names}
        </Text>
      </Column>
      <RateChoice {...choice} />
      {questions.length > 1 && (
        <Button
          variant="plain"
          size="compact"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(`invoices.taxRates.${isExpanded ? 'collapse' : 'expand'}`)}
          onPress={onToggle}
        />
      )}
    </Column>
  );
}

export function TaxRateQuestionRow({
  question,
  ...choice
}: RateChoiceProps & { question: TaxRateQuestion }) {
  return (
    <Column gap="sm" style={[styles.row, styles.nestedRow]}>
      <Text>{formatName(question)}</Text>
      <RateChoice {...choice} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  nestedRow: { paddingLeft: SPACING.xl },
});
