import { zodResolver } from '@hookform/resolvers/zod';
import { customerDetailsSchema, searchCustomerAccounts } from '@marchante/domain';
import { useMemo, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SearchField } from '@/components/molecules/SearchField';
import { Sheet } from '@/components/organisms/Sheet';
import { useCustomerAccounts } from '@/hooks/customers/useCustomerAccounts';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { ContactFields } from '../customers/ContactFields';
import { CustomerRow } from '../customers/CustomerRow';

const MAX_VISIBLE_COUNT = 40;

const contactSchema = customerDetailsSchema.pick({ name: true, phoneNumber: true });

interface CustomerPickerSheetProps {
  selectedId: string | null;
  /** Null removes the customer. The caller closes the sheet. */
  onSelect(customerId: string | null): void;
  onClose(): void;
}

/** Finds or adds a customer. */
export function CustomerPickerSheet({ selectedId, onSelect, onClose }: CustomerPickerSheetProps) {
  const { t } = useTranslation();
  const [newName, setNewName] = useState<string>();
  const isAdding = newName !== undefined;
  return (
    <Sheet
      isTall
      isProtected={isAdding}
      title={t(isAdding ? 'customers.picker.add' : 'customers.picker.title')}
      onClose={onClose}
    >
      {isAdding ? (
        <QuickCustomerForm
          name={newName}
          onCreated={onSelect}
          onCancel={() => setNewName(undefined)}
        />
      ) : (
        <CustomerSearch selectedId={selectedId} onSelect={onSelect} onAdd={setNewName} />
      )}
    </Sheet>
  );
}

function CustomerSearch({
  selectedId,
  onSelect,
  onAdd,
}: Omit<CustomerPickerSheetProps, 'onClose'> & { onAdd(name: string): void }) {
  const { t } = useTranslation();
  const canAdd = usePermission('editCustomers');
  const accounts = useCustomerAccounts();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchCustomerAccounts(accounts, { query, filter: 'all' }),
    [accounts, query],
  );
  const name = query.trim();
  return (
    <>
      <SearchField placeholder={t('customers.list.search')} value={query} onChangeText={setQuery} />
      <RowGroup>
        {canAdd && (
          <ListRow
            title={name ? t('customers.picker.addNamed', { name }) : t('customers.picker.add')}
            leading={<IconTile icon="account-plus-outline" isRound />}
            onPress={() => onAdd(name)}
          />
        )}
        {selectedId !== null && (
          <ListRow
            title={t('customers.picker.none')}
            leading={<IconTile icon="account-off-outline" tone="neutral" isRound />}
            onPress={() => onSelect(null)}
          />
        )}
      </RowGroup>
      <RowGroup>
        {matches.slice(0, MAX_VISIBLE_COUNT).map((account) => (
          <CustomerRow
            key={account.customer.id}
            account={account}
            isSelected={account.customer.id === selectedId}
            onPress={() => onSelect(account.customer.id)}
          />
        ))}
      </RowGroup>
      {matches.length > MAX_VISIBLE_COUNT && (
        <Text variant="caption" color="secondary" align="center">
          {t('customers.picker.more', { count: matches.length })}
        </Text>
      )}
      {matches.length === 0 && (
        <EmptyState
          icon={name ? 'magnify' : 'account-multiple-outline'}
          title={t(name ? 'common.noResults' : 'customers.list.emptyTitle')}
          message={canAdd ? undefined : t('customers.list.emptyMessageReadOnly')}
        />
      )}
    </>
  );
}

interface QuickCustomerFormProps {
  name: string;
  onCreated(customerId: string): void;
  onCancel(): void;
}

function QuickCustomerForm({ name, onCreated, onCancel }: QuickCustomerFormProps) {
  const { t } = useTranslation();
  const { createCustomer } = useCustomerActions();
  const form = useForm({
    resolver: zodResolver(contactSchema),
    mode: 'onTouched',
    defaultValues: { name, phoneNumber: '' },
  });
  const save = useAction(
    form.handleSubmit(async (contact) =>
      onCreated(await createCustomer({ ...contact, taxDetails: null })),
    ),
    'inline',
  );
  return (
    <FormProvider {...form}>
      <ContactFields />
      {save.errorMessage ? <Notice tone="danger" message={save.errorMessage} /> : null}
      <Button label={t('customers.picker.save')} isLoading={save.isRunning} onPress={save.run} />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </FormProvider>
  );
}
