import { zodResolver } from '@hookform/resolvers/zod';
import { priceListDetailsSchema } from '@marchante/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { FormNameField } from '@/components/molecules/FormNameField';
import { Sheet } from '@/components/organisms/Sheet';
import { useAction } from '@/hooks/useAction';
import { useDocuments } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

interface NameFormProps {
  /** Undefined for a new list. */
  priceListId?: string;
  name: string;
  onSave(name: string): Promise<void>;
}

interface PriceListNameSheetProps extends NameFormProps {
  title: string;
  onClose(): void;
  /** Further actions, under Save. */
  children?: ReactNode;
}

export function PriceListNameSheet({ title, onClose, children, ...form }: PriceListNameSheetProps) {
  return (
    <Sheet title={title} onClose={onClose} isProtected>
      <NameForm {...form} />
      {children}
    </Sheet>
  );
}

function NameForm({ priceListId, name, onSave }: NameFormProps) {
  const { t } = useTranslation();
  const otherLists = useDocuments('priceLists').filter(({ id }) => id !== priceListId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceListDetailsSchema),
    mode: 'onTouched',
    defaultValues: { name },
  });
  const save = useAction(
    handleSubmit((details) => onSave(details.name)),
    'inline',
  );
  return (
    <>
      <FormNameField
        control={control}
        name="name"
        otherNames={otherLists.map((other) => other.name)}
        repeatedMessage={t('common.repeatedName.priceList')}
        label={t('customers.priceLists.name')}
        placeholder={t('customers.priceLists.nameExample')}
        error={save.errorMessage}
        autoFocus={!name}
        onSubmitEditing={() => save.run()}
      />
      <Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
    </>
  );
}
