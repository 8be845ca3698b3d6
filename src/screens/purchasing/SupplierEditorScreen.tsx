import type { StoreDocument } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { Screen } from '@/components/templates/Screen';
import { useSupplierActions } from '@/hooks/purchasing/useSupplierActions';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { SupplierFields, useSupplierForm } from './SupplierForm';

export function SupplierEditorScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showToast } = useFeedback();
  const { setArchived } = useSupplierActions();
  const supplier = useDocument('suppliers', useScreenParams<'SupplierEditor'>()?.supplierId);
  const form = useSupplierForm(supplier);
  const { allowLeaving } = useDiscardGuard(form.isDirty);

  const save = useAction(() =>
    form.submit(() => {
      allowLeaving();
      closeScreen();
    }),
  );
  const restore = useAction((supplierId: string) => setArchived(supplierId, false));
  const archive = useAction(async ({ id, name }: StoreDocument<'suppliers'>) => {
    await setArchived(id, true);
    allowLeaving();
    closeScreen();
    showToast({
      message: t('purchasing.suppliers.archivedToast', { name }),
      action: { label: t('common.undo'), onPress: () => void restore.run(id) },
    });
  });

  return (
    <Screen
      title={t(supplier ? 'purchasing.suppliers.editTitle' : 'purchasing.suppliers.newTitle')}
      footer={<Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      <SupplierFields control={form.control} supplierId={supplier?.id} />
      {supplier?.isArchived && (
        <Button
          variant="secondary"
          icon="archive-arrow-up-outline"
          label={t('purchasing.suppliers.restore')}
          onPress={() => restore.run(supplier.id)}
        />
      )}
      {supplier && !supplier.isArchived && (
        <Button
          variant="danger"
          icon="archive-outline"
          label={t('purchasing.suppliers.archive')}
          onPress={() => archive.run(supplier)}
        />
      )}
    </Screen>
  );
}
