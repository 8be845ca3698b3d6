import { zodResolver } from '@hookform/resolvers/zod';
import { customerFormSchema, toCustomerFormValues } from '@marchante/domain';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { Screen } from '@/components/templates/Screen';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { useCustomerEditor } from '@/hooks/customers/useCustomerEditor';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { ContactFields } from './ContactFields';
import { TaxDetailsSection, TermsSection } from './EditorSections';

export function CustomerEditorScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showToast } = useFeedback();
  const { customerId } = useScreenParams<'CustomerEditor'>();
  const customer = useDocument('customers', customerId);
  const canSetTerms = usePermission('manageStore');
  const { initial, saveCustomer } = useCustomerEditor(customerId);
  const { setArchived } = useCustomerActions();
  const form = useForm({
    resolver: zodResolver(customerFormSchema),
    mode: 'onTouched',
    defaultValues: toCustomerFormValues(initial),
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async (draft) => {
      await saveCustomer(draft);
      allowLeaving();
      closeScreen();
    }),
  );
  const restore = useAction((id: string) => setArchived(id, false));
  const archive = useAction(async (id: string) => {
    await setArchived(id, true);
    closeScreen();
    showToast({
      message: t('customers.editor.archived', { name: initial.name }),
      action: { label: t('common.undo'), onPress: () => restore.run(id) },
    });
  });

  return (
    <Screen
      title={t(customerId ? 'customers.editor.editTitle' : 'customers.editor.newTitle')}
      footer={<Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      <FormProvider {...form}>
        <Column>
          <ContactFields customerId={customerId} />
        </Column>
        {canSetTerms && <TermsSection />}
        <TaxDetailsSection />
      </FormProvider>
      {customer && !customer.isArchived && (
        <Button
          variant="danger"
          icon="archive-outline"
          label={t('customers.editor.archive')}
          isLoading={archive.isRunning}
          onPress={() => archive.run(customer.id)}
        />
      )}
    </Screen>
  );
}
