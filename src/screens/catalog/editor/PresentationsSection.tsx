import {
  formatProportionalPrice,
  MAX_PRESENTATION_COUNT,
  type BaseUnit,
  type PresentationKind,
} from '@marchante/domain';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { IconButton } from '@/components/atoms/IconButton';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { FormNameField } from '@/components/molecules/FormNameField';
import { useFormField } from '@/components/molecules/FormTextField';
import { Section } from '@/components/molecules/Section';
import { TextField } from '@/components/molecules/TextField';
import { useServices } from '@/hooks/appContext';
import { useTranslation } from '@/i18n/useTranslation';

import { BarcodeField, type EditorProps } from './fields';
import { MarginLabel } from './MarginLabel';
import { PresentationPriceField, syncPresentationPrices } from './PresentationPriceField';

const OFFERED_KINDS: Record<BaseUnit, PresentationKind[]> = {
  piece: ['box', 'other', 'kilo'],
  kg: ['halfKilo', 'piece', 'box', 'other'],
  m: ['other', 'piece', 'box'],
  l: ['other', 'piece', 'box'],
};

export function PresentationsSection({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { control, getValues } = editor.form;
  const { fields, append, remove } = useFieldArray({ control, name: 'presentations' });
  const baseUnit = useWatch({ control, name: 'baseUnit' });

  function addPresentation(kind: PresentationKind): void {
    const entry = {
      presentationId: device.createId(),
      kind,
      label: t(`catalog.kinds.${kind}`),
      barcode: '',
    };
    if (kind !== 'halfKilo') {
      append(
        { ...entry, factor: '', price: '', followsPrice: false },
        { focusName: `presentations.${fields.length}.factor` },
      );
      return;
    }
    const price = formatProportionalPrice(getValues('presentations.0'), '0.5');
    append({ ...entry, factor: '0.5', price, followsPrice: true }, { shouldFocus: false });
  }

  return (
    <Section title={t('catalog.presentations.title')}>
      <Column>
        {fields.length === 1 && (
          <Text variant="caption" color="secondary">
            {t(`catalog.presentations.hint.${baseUnit}`)}
          </Text>
        )}
        {fields.map(
          ({ id, kind }, index) =>
            index > 0 && (
              <PresentationCard
                key={id}
                editor={editor}
                index={index}
                kind={kind}
                onRemove={() => remove(index)}
              />
            ),
        )}
        {fields.length < MAX_PRESENTATION_COUNT && (
          <Row wrap>
            {OFFERED_KINDS[baseUnit].map((kind) => (
              <Badge
                key={kind}
                tone="accent"
                icon="plus"
                label={t(`catalog.kinds.${kind}`)}
                onPress={() => addPresentation(kind)}
              />
            ))}
          </Row>
        )}
      </Column>
    </Section>
  );
}

interface PresentationCardProps extends EditorProps {
  index: number;
  kind: PresentationKind;
  onRemove(): void;
}

function PresentationCard({ editor, index, kind, onRemove }: PresentationCardProps) {
  const { t } = useTranslation();
  const { control, setValue } = editor.form;
  const path = `presentations.${index}` as const;
  const [baseUnit, presentations] = useWatch({ control, name: ['baseUnit', 'presentations'] });
  const label = presentations[index]?.label;
  const { ref: factorRef, ...factorField } = useFormField({ control, name: `${path}.factor` });
  const factor = factorField.value as string;

  function getDefaultLabel(factorText: string): string {
    const kindName = t(`catalog.kinds.${kind}`);
    return factorText.trim() && (kind === 'box' || kind === 'other')
      ? t(`catalog.presentations.label.${baseUnit}`, { kind: kindName, factor: factorText.trim() })
      : kindName;
  }

  /** `Caja` becomes `Caja de 24` as the factor is typed, until the member writes a label of their own. */
  function changeFactor(factorText: string): void {
    if (label === getDefaultLabel(factor)) setValue(`${path}.label`, getDefaultLabel(factorText));
    factorField.onChange(factorText);
    syncPresentationPrices(editor, index);
  }

  return (
    <Card>
      <FormNameField
        control={control}
        otherNames={presentations.slice(0, index).map((earlier) => earlier.label)}
        repeatedMessage={t('catalog.presentations.repeatedName')}
        name={`${path}.label`}
        label={t('catalog.presentations.name')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('catalog.presentations.remove', { label })}
            onPress={onRemove}
          />
        }
      />
      <Row gap="md" align="flex-start">
        <TextField
          ref={factorRef}
          label={t('catalog.presentations.factor')}
          suffix={t(`catalog.units.${baseUnit}`)}
          inputMode="decimal"
          value={factor}
          error={factorField.error}
          onChangeText={changeFactor}
          onBlur={factorField.onBlur}
          fill
        />
        <PresentationPriceField editor={editor} index={index} label={t('catalog.editor.price')} />
      </Row>
      <MarginLabel editor={editor} index={index} />
      <BarcodeField
        editor={editor}
        name={`${path}.barcode`}
        label={t('catalog.presentations.barcode')}
        placeholder={t('catalog.editor.optional')}
      />
    </Card>
  );
}
