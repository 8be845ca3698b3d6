import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Field } from '@/components/molecules/Field';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { Screen } from '@/components/templates/Screen';
import type { PairedPrinter } from '@/hooks/printing/usePairedPrinter';
import { usePrinterSettings } from '@/hooks/printing/usePrinterSettings';
import { useFeature, usePermission } from '@/hooks/useAccess';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { PAPER_CHOICES } from '../settings/paperChoices';

const SWITCH_NAMES = ['printsReceipts', 'printsCloses', 'printsLabels', 'opensDrawer'] as const;

export function PairedPrinterSettings({ printer }: { printer: PairedPrinter }) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  // Nothing records this opening of the drawer, so it is the owner's.
  const mayTestDrawer = usePermission('manageStore');
  const hasLabels = useFeature('labels').isIncluded;
  const switchNames = SWITCH_NAMES.filter((name) => name !== 'printsLabels' || hasLabels);
  const { updatePrinter, removePrinter, testPage, drawerTest } = usePrinterSettings(printer);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('printing.removal.title', { name: printer.name }),
      message: t('printing.removal.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removePrinter();
  }

  return (
    <Screen
      title={t('printing.title')}
      footer={
        <Button
          icon="printer-outline"
          label={t('printing.testPage.print')}
          isLoading={testPage.isRunning}
          onPress={testPage.run}
        />
      }
    >
      <Card>
        <Row gap="md">
          <IconTile icon="printer-pos-check-outline" tone="success" size={48} />
          <Column gap="none" fill>
            <Text variant="button">{printer.name}</Text>
            <Text variant="caption" color="secondary">
              {t('printing.paired')}
            </Text>
          </Column>
        </Row>
        <Field label={t('settings.receipt.paperWidth')}>
          <SegmentedControl
            choices={PAPER_CHOICES}
            value={printer.paperWidthMm}
            onChange={(paperWidthMm) => updatePrinter({ paperWidthMm })}
          />
        </Field>
      </Card>
      <Section title={t('printing.automatic')}>
        <RowGroup>
          {switchNames.map((name) => (
            <SwitchRow
              key={name}
              label={t(`printing.switches.${name}.label`)}
              description={t(`printing.switches.${name}.hint`)}
              value={printer[name]}
              onChange={(isOn) => updatePrinter({ [name]: isOn })}
            />
          ))}
        </RowGroup>
      </Section>
      {mayTestDrawer && printer.opensDrawer && (
        <Button
          variant="secondary"
          icon="cash-register"
          label={t('printing.openDrawer')}
          isLoading={drawerTest.isRunning}
          onPress={drawerTest.run}
        />
      )}
      <Button variant="danger" label={t('printing.removal.action')} onPress={confirmRemoval} />
    </Screen>
  );
}
