import { expenseCategorySchema, type ExpenseCategory } from '@marchante/domain';

import { Chip } from '@/components/atoms/Chip';
import { Row } from '@/components/atoms/Stack';
import { useTranslation } from '@/i18n/useTranslation';

interface CategoryChipsProps {
  value: string;
  onChange(category: ExpenseCategory): void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="md">
      {expenseCategorySchema.options.map((category) => (
        <Chip
          key={category}
          label={t(`expenses.categories.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </Row>
  );
}
