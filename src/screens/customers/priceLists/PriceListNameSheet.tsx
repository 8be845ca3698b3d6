import { zodResolver } from '@hookform/resolvers/zod';
import { priceListDetailsSchema } from '@marchante/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Sheet } from '@/components/organisms/Sheet';
import { useAction } from '@/hooks/useAction';

interface NameFormProps {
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

function NameForm({ name, onSave }: NameFormProps) {
  const { t } = useTranslation();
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
      <FormTextField
        control={control}
        name="name"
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
