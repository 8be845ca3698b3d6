import { calculateCashDue, formatMoney, toCents, type CashRounding } from '@marchante/domain';
import { useController } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import { useProfileForm } from '@/hooks/settings/useProfileForm';
import { useTranslation } from '@/i18n/useTranslation';

import { BillPaymentSection } from './BillPaymentSection';

/** Each step and direction rounds it differently from the default. */
const EXAMPLE_TOTAL_CENTS = toCents(3878);
const STEPS_CENTS = [50, 100, 1] as const;
const DIRECTIONS = ['down', 'nearest'] as const;

export function PaymentSettingsScreen() {
  const { t } = useTranslation();
  const { control, save, isSaving } = useProfileForm();
  const roundingField = useController({ control, name: 'cashRounding' }).field;
  const voucherField = useController({ control, name: 'acceptsVouchers' }).field;
  return (
    <Screen
      title={t('settings.links.PaymentSettings.title')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={save} />}
    >
      <RoundingSection rounding={roundingField.value} onChange={roundingField.onChange} />
      <Section title={t('shifts.paymentMethods')}>
        <RowGroup>
          <SwitchRow
            label={t('pricing.vouchers.accept')}
            description={t('pricing.vouchers.acceptHint')}
            value={voucherField.value}
            onChange={voucherField.onChange}
          />
        </RowGroup>
      </Section>
      <BillPaymentSection />
    </Screen>
  );
}

interface RoundingSectionProps {
  rounding: CashRounding;
  onChange(rounding: CashRounding): void;
}

function RoundingSection({ rounding, onChange }: RoundingSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('pricing.nonIncome.rounding')}>
      <SegmentedControl
        choices={STEPS_CENTS.map((value) => ({
          value,
          label: value === 1 ? t('pricing.rounding.none') : formatMoney(value),
        }))}
        value={rounding.stepCents}
        onChange={(stepCents) => onChange({ ...rounding, stepCents })}
      />
      {rounding.stepCents > 1 && (
        <SegmentedControl
          choices={DIRECTIONS.map((value) => ({ value, label: t(`pricing.rounding.${value}`) }))}
          value={rounding.direction}
          onChange={(direction) => onChange({ ...rounding, direction })}
        />
      )}
      <Card>
        <ValueRow label={t('pricing.rounding.example')} value={formatMoney(EXAMPLE_TOTAL_CENTS)} />
        <ValueRow
          isTotal
          label={t('pricing.rounding.exampleInCash')}
          value={formatMoney(calculateCashDue(EXAMPLE_TOTAL_CENTS, rounding))}
        />
      </Card>
      <Text variant="caption" color="secondary">
        {t('pricing.rounding.hint')}
      </Text>
    </Section>
  );
}
