import { zodResolver } from '@hookform/resolvers/zod';
import { createOptionFormSchema } from '@marchante/domain';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Sheet } from '@/components/organisms/Sheet';
import { useTranslation } from '@/i18n/useTranslation';

interface OptionSheetProps {
  axis: 'sizes' | 'colors';
  option: string;
  options: string[];
  onChange(options: string[]): void;
  onClose(): void;
}

/** Renames or removes one size or colour. */
export function OptionSheet({ onClose, ...formProps }: OptionSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={formProps.option || t('catalog.variants.unnamed')} onClose={onClose}>
      <OptionForm {...formProps} />
    </Sheet>
  );
}

function OptionForm({ axis, option, options, onChange }: Omit<OptionSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const otherOptions = options.filter((other) => other !== option);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createOptionFormSchema(otherOptions)),
    defaultValues: { name: option },
  });
  const renameOption = handleSubmit(({ name }) =>
    onChange(options.map((other) => (other === option ? name : other))),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t(`catalog.variants.${axis}.name`)}
        hint={t('catalog.variants.renameHint')}
        onSubmitEditing={() => void renameOption()}
      />
      <Button label={t('common.done')} onPress={renameOption} />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t(`catalog.variants.${axis}.remove`)}
        onPress={() => onChange(otherOptions)}
      />
    </>
  );
}
