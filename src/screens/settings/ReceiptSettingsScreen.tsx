import { formatMoney, toCents } from '@marchante/domain';
import { useController, useWatch } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Field } from '@/components/molecules/Field';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { TicketCard } from '@/components/organisms/TicketCard';
import { Screen } from '@/components/templates/Screen';
import { useProfileForm } from '@/hooks/settings/useProfileForm';
import { useTranslation } from '@/i18n/useTranslation';

import { PAPER_CHOICES } from './paperChoices';

const EXAMPLE_TOTAL = formatMoney(toCents(2250));

export function ReceiptSettingsScreen() {
  const { t } = useTranslation();
  const { control, save, isSaving } = useProfileForm();
  const paperWidthField = useController({ control, name: 'paperWidthMm' }).field;
  const [storeName, footer] = useWatch({ control, name: ['name', 'receiptFooter'] });
  return (
    <Screen
      title={t('settings.links.ReceiptSettings.title')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={save} />}
    >
      <FormTextField
        multiline
        control={control}
        name="receiptFooter"
        label={t('settings.receipt.footer')}
        hint={t('settings.receipt.footerHint')}
      />
      <Field label={t('settings.receipt.paperWidth')} hint={t('settings.receipt.paperWidthHint')}>
        <SegmentedControl
          choices={PAPER_CHOICES}
          value={paperWidthField.value}
          onChange={paperWidthField.onChange}
        />
      </Field>
      <Section title={t('settings.example')}>
        <TicketCard
          ticket={{
            title: storeName,
            subtitle: 'A-0001',
            sections: [
              [{ label: t('settings.receipt.exampleLine'), value: EXAMPLE_TOTAL }],
              [{ label: t('common.total'), value: EXAMPLE_TOTAL, isTotal: true }],
            ],
            footer,
          }}
        />
      </Section>
    </Screen>
  );
}
