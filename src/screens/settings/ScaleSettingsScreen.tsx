import type { ScaleLabelLayout } from '@marchante/domain';
import { useController } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Field } from '@/components/molecules/Field';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Screen } from '@/components/templates/Screen';
import { useProfileForm } from '@/hooks/settings/useProfileForm';
import { useTranslation } from '@/i18n/useTranslation';

import { ScaleLabelExample } from './ScaleLabelExample';

const VALUE_TYPES = ['weight', 'price'] as const;

const toChoices = (lengths: number[]) => lengths.map((value) => ({ value, label: String(value) }));

export function ScaleSettingsScreen() {
  const { t } = useTranslation();
  const { control, save, isSaving } = useProfileForm();
  const { value: layout, onChange } = useController({ control, name: 'scaleLabelLayout' }).field;
  const updateLayout = (changes: Partial<ScaleLabelLayout>) => onChange({ ...layout, ...changes });
  return (
    <Screen
      title={t('settings.links.ScaleSettings.title')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={save} />}
    >
      <Text color="secondary">{t('settings.scale.hint')}</Text>
      <ScaleLabelExample layout={layout} />
      <Field label={t('settings.scale.valueType')}>
        <SegmentedControl
          choices={VALUE_TYPES.map((value) => ({
            value,
            label: t(`settings.scale.parts.${value}`),
          }))}
          value={layout.valueType}
          onChange={(valueType) => updateLayout({ valueType })}
        />
      </Field>
      <Field label={t('settings.scale.prefixLength')}>
        <SegmentedControl
          choices={toChoices([1, 2, 3, 4])}
          value={layout.prefixLength}
          onChange={(prefixLength) => updateLayout({ prefixLength })}
        />
      </Field>
      <Field label={t(`settings.scale.valueLength.${layout.valueType}`)}>
        <SegmentedControl
          choices={toChoices([4, 5, 6])}
          value={layout.valueLength}
          onChange={(valueLength) => updateLayout({ valueLength })}
        />
      </Field>
    </Screen>
  );
}
