import { matchesQuery } from '@marchante/domain';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

import { Sheet } from './Sheet';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import type { Choice } from '../molecules/choice';
import { Field, useControlStyles, type FieldProps } from '../molecules/Field';
import { useFormField, type FormBinding } from '../molecules/FormTextField';
import { ListRow } from '../molecules/ListRow';
import { NoResults } from '../molecules/NoResults';
import { RowGroup } from '../molecules/RowGroup';
import { SearchField } from '../molecules/SearchField';

const MAX_CHOICES_WITHOUT_SEARCH = 8;
const MAX_VISIBLE_CHOICES = 60;

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value?: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value>({ title, onClose, ...listProps }: ChoiceSheetProps<Value>) {
  const isSearchable = listProps.choices.length > MAX_CHOICES_WITHOUT_SEARCH;
  return (
    <Sheet title={title} onClose={onClose} isTall={isSearchable}>
      <ChoiceList {...listProps} isSearchable={isSearchable} />
    </Sheet>
  );
}

/** Holds the query inside the sheet: a Portal renders one commit late, which resets a native text field. */
function ChoiceList<Value>({
  choices,
  value,
  onSelect,
  isSearchable,
}: Omit<ChoiceSheetProps<Value>, 'title' | 'onClose'> & { isSearchable: boolean }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = choices
    .filter((choice) => matchesQuery(choice.label, query))
    .slice(0, MAX_VISIBLE_CHOICES);
  return (
    <>
      {isSearchable && (
        <SearchField placeholder={t('common.search')} value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 && <NoResults />}
      <RowGroup>
        {matches.map((choice) => (
          <ListRow
            key={String(choice.value)}
            title={choice.label}
            subtitle={choice.description}
            trailing={choice.value === value && <Icon name="check" color="primary" />}
            onPress={() => onSelect(choice.value)}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface SelectFieldProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function SelectField<Value>({
  choices,
  value,
  onChange,
  disabled,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const controlStyles = useControlStyles({
    hasError: Boolean(fieldProps.error),
    isFocused: isOpen,
  });
  const selectedLabel = choices.find((choice) => choice.value === value)?.label;
  const text = selectedLabel ?? t('common.choose');

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[controlStyles.box, styles.box]}
      >
        <Text color={selectedLabel ? 'default' : 'secondary'} fill>
          {text}
        </Text>
        <Icon name="chevron-down" color="secondary" />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          title={fieldProps.label}
          choices={choices}
          value={value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & Omit<SelectFieldProps<unknown>, 'value' | 'onChange'>) {
  const { value, onChange, error } = useFormField({ control, name });
  return <SelectField {...props} value={value} onChange={onChange} error={error} />;
}

const styles = StyleSheet.create({
  box: { paddingRight: SPACING.md, paddingVertical: SPACING.sm },
});
