import { sortByName } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { SelectField } from '@/components/organisms/SelectField';
import { Sheet } from '@/components/organisms/Sheet';
import { useAction } from '@/hooks/useAction';
import { useDocuments } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { SupplierFields, useSupplierForm } from './SupplierForm';

interface SupplierSelectProps {
  supplierId: string | null;
  onChange(supplierId: string | null): void;
}

/** Picks an active supplier, or creates one without leaving the screen. */
export function SupplierSelect({ supplierId, onChange }: SupplierSelectProps) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const suppliers = useDocuments('suppliers').filter(
    (supplier) => !supplier.isArchived || supplier.id === supplierId,
  );

  function selectNewSupplier(newSupplierId: string): void {
    setIsCreating(false);
    onChange(newSupplierId);
  }

  return (
    <Row align="flex-end">
      <SelectField<string | null>
        fill
        label={t('purchasing.supplier')}
        value={supplierId}
        onChange={onChange}
        choices={[
          { value: null, label: t('purchasing.noSupplier') },
          ...sortByName(suppliers).map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <IconButton
        variant="secondary"
        icon="account-plus-outline"
        label={t('purchasing.suppliers.newTitle')}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <Sheet
          isProtected
          title={t('purchasing.suppliers.newTitle')}
          onClose={() => setIsCreating(false)}
        >
          <NewSupplierForm onSaved={selectNewSupplier} />
        </Sheet>
      )}
    </Row>
  );
}

function NewSupplierForm({ onSaved }: { onSaved(supplierId: string): void }) {
  const { t } = useTranslation();
  const form = useSupplierForm();
  const save = useAction(() => form.submit(onSaved));
  return (
    <>
      <SupplierFields control={form.control} />
      <Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
    </>
  );
}
