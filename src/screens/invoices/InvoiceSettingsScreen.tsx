import type { Control } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Field } from '@/components/molecules/Field';
import { FormTextField, useFormField } from '@/components/molecules/FormTextField';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import {
  useIssuerForm,
  type IssuerFormValues,
  type SealFileField,
} from '@/hooks/invoices/useIssuerForm';
import { useSealExpiry } from '@/hooks/invoices/useSealExpiry';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useTranslation } from '@/i18n/useTranslation';

import { OfflineNotice } from './OfflineNotice';
import { TaxpayerFields } from '../shared/TaxDetailsFields';

interface SealFileButtonProps {
  control: Control<IssuerFormValues>;
  name: SealFileField;
  label: string;
  pickLabel: string;
  onPick(name: SealFileField): void;
}

function SealFileButton({ control, name, label, pickLabel, onPick }: SealFileButtonProps) {
  const { value, error } = useFormField({ control, name });
  const fileName = (value as { name: string }).name;
  return (
    <Field label={label} error={error}>
      <Button
        variant="secondary"
        icon={fileName ? 'check-circle-outline' : 'file-upload-outline'}
        label={fileName || pickLabel}
        onPress={() => onPick(name)}
      />
    </Field>
  );
}

function StoredSeal({ onReplace }: { onReplace(): void }) {
  const { t } = useTranslation();
  const { issuer } = useStoreProfile();
  const expiry = useSealExpiry();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={
            <IconTile
              icon="certificate-outline"
              tone={expiry?.needsRenewal ? 'warning' : 'success'}
            />
          }
          title={t(`invoices.issuer.${expiry?.isExpired ? 'expiredTitle' : 'expiringTitle'}`, {
            date: expiry?.date,
          })}
          subtitle={t('invoices.settings.sealNumber', { number: issuer?.certificateNumber })}
        />
      </RowGroup>
      <Button variant="secondary" label={t('invoices.settings.replaceSeal')} onPress={onReplace} />
    </>
  );
}

export function InvoiceSettingsScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { askConfirmation, showToast } = useFeedback();
  const { issuer } = useStoreProfile();
  const { form, isUploadingSeal, startSealUpload, pickSealFile, saveValues } = useIssuerForm();
  const { control } = form;
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const pickFile = useAction(pickSealFile);

  const confirmRfcChange = (rfc: string) =>
    askConfirmation({
      title: t('invoices.settings.changeRfcTitle'),
      message: t('invoices.settings.changeRfcMessage', { rfc }),
      confirmLabel: t('invoices.settings.changeRfc'),
      isDestructive: true,
    });

  const save = useAction(async (values: IssuerFormValues) => {
    const changesRfc = issuer && issuer.rfc !== values.details.rfc;
    if (changesRfc && !(await confirmRfcChange(issuer.rfc))) return;
    await saveValues(values);
    showToast({ message: t('invoices.settings.saved') });
    allowLeaving();
    closeScreen();
  }, 'inline');

  return (
    <Screen
      title={t('invoices.settings.title')}
      footer={
        <>
          {save.errorMessage ? <Notice tone="danger" message={save.errorMessage} /> : null}
          <Button
            label={t('common.save')}
            isLoading={save.isRunning}
            onPress={form.handleSubmit(save.run)}
          />
        </>
      }
    >
      <OfflineNotice message={t('invoices.settings.offline')} />
      <Section title={t('invoices.settings.issuer')}>
        <Column>
          <TaxpayerFields control={control} name="details" />
          <FormTextField
            control={control}
            name="details.series"
            label={t('invoices.settings.series')}
            hint={t('invoices.settings.seriesHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Column>
      </Section>

      <Section title={t('invoices.settings.seal')}>
        {isUploadingSeal ? (
          <Column>
            <Text variant="caption" color="secondary">
              {t('invoices.settings.sealHint')}
            </Text>
            <SealFileButton
              control={control}
              name="seal.certificate"
              label={t('invoices.settings.certificateFile')}
              pickLabel={t('invoices.settings.pickFile', { extension: '.cer' })}
              onPick={pickFile.run}
            />
            <SealFileButton
              control={control}
              name="seal.key"
              label={t('invoices.settings.keyFile')}
              pickLabel={t('invoices.settings.pickFile', { extension: '.key' })}
              onPick={pickFile.run}
            />
            <FormTextField
              control={control}
              name="seal.password"
              label={t('invoices.settings.password')}
              secureTextEntry
              autoCapitalize="none"
              autoComplete="off"
            />
          </Column>
        ) : (
          <StoredSeal onReplace={startSealUpload} />
        )}
      </Section>
      <Notice message={t('invoices.settings.productKeys')} />
    </Screen>
  );
}
