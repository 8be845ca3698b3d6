import { zodResolver } from '@hookform/resolvers/zod';
import { zoneDetailsSchema, type ZoneDetails } from '@marchante/domain';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { FormNameField } from '@/components/molecules/FormNameField';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { Sheet } from '@/components/organisms/Sheet';
import { useTranslation } from '@/i18n/useTranslation';

interface ZoneDetailsSheetProps {
  details: ZoneDetails;
  /** The names of the plan's other zones. */
  otherNames: string[];
  onSave(details: ZoneDetails): void;
  onClose(): void;
}

export function ZoneDetailsSheet({ onClose, ...formProps }: ZoneDetailsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isProtected
      title={formProps.details.name || t('inventory.editor.newZone')}
      onClose={onClose}
    >
      <ZoneDetailsForm {...formProps} />
    </Sheet>
  );
}

function ZoneDetailsForm({ details, otherNames, onSave }: Omit<ZoneDetailsSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(zoneDetailsSchema),
    defaultValues: { name: details.name, isStoreroom: details.isStoreroom },
  });
  const { field } = useController({ control, name: 'isStoreroom' });
  const save = handleSubmit((values) => onSave(values));
  return (
    <>
      <FormNameField
        autoFocus={!details.name}
        control={control}
        name="name"
        otherNames={otherNames}
        repeatedMessage={t('common.repeatedName.zone')}
        label={t('inventory.editor.zoneName')}
        placeholder={t('inventory.editor.zoneNameExample')}
        onSubmitEditing={() => void save()}
      />
      <RowGroup>
        <SwitchRow
          label={t('inventory.editor.isStoreroom')}
          description={t('inventory.editor.isStoreroomHint')}
          value={field.value}
          onChange={field.onChange}
        />
      </RowGroup>
      <Button label={t('common.done')} onPress={save} />
    </>
  );
}
