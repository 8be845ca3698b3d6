import {
  formatMoney,
  getPeriod,
  isInPeriod,
  sumExpenses,
  sumExpensesByCategory,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Column } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Section } from '@/components/molecules/Section';
import { ValueRow } from '@/components/molecules/ValueRow';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useDatedDocuments } from '@/hooks/reports/usePeriodDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { CATEGORY_ICONS } from './categoryIcons';
import { ExpenseSheet } from './ExpenseSheet';
import { PeriodPicker } from '../shared/PeriodPicker';
import { QueryPlaceholder } from '../shared/QueryPlaceholder';

type Expense = StoreDocument<'expenses'>;

function ExpenseTotals({ expenses }: { expenses: readonly Expense[] }) {
  const { t } = useTranslation();
  const totalCents = sumExpenses(expenses);
  return (
    <Column>
      <MainFigure label={t('expenses.total')} value={formatMoney(totalCents)} />
      <Card>
        <Section title={t('expenses.byCategory')} />
        {sumExpensesByCategory(expenses).map(({ category, amountCents }) => {
          const label = t(`expenses.categories.${category}`);
          return (
            <Column key={category} gap="xs">
              <ValueRow label={label} value={formatMoney(amountCents)} />
              <ProgressBar label={label} ratio={amountCents / totalCents} />
            </Column>
          );
        })}
      </Card>
      <Section title={t('expenses.all')} />
    </Column>
  );
}

function ExpenseRow({ expense, onPress }: { expense: Expense; onPress(): void }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { businessDate, category, note, amountCents, shiftId } = expense;
  const source = t(`expenses.sources.${shiftId ? 'drawer' : 'other'}`);
  return (
    <ListRow
      leading={<IconTile icon={CATEGORY_ICONS[category]} tone="warning" />}
      title={note || t(`expenses.categories.${category}`)}
      subtitle={`${formatDay(businessDate)} · ${source}`}
      value={formatMoney(amountCents)}
      onPress={onPress}
    />
  );
}

export function ExpensesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useFormat().getToday();
  const params = useScreenParams<'Expenses'>();
  const [period, setPeriod] = useState(params?.period ?? getPeriod('month', today));
  const [selectedExpense, setSelectedExpense] = useState<Expense>();
  const { documents, ...progress } = useDatedDocuments('expenses', period);
  const expenses = progress.isComplete
    ? [...documents].sort((first, second) => second.businessDate.localeCompare(first.businessDate))
    : [];
  const businessDate = isInPeriod(today, period) ? today : period.endDate;

  return (
    <Screen
      title={t('navigation.routes.Expenses')}
      layout="fill"
      footer={
        <Button
          icon="plus"
          label={t('expenses.add')}
          onPress={() => navigation.navigate('ExpenseEditor', { businessDate })}
        />
      }
    >
      <PeriodPicker period={period} onChange={(date) => setPeriod(getPeriod(period.unit, date))} />
      <CardList
        items={expenses}
        getKey={(expense) => expense.id}
        renderRow={(expense) => (
          <ExpenseRow expense={expense} onPress={() => setSelectedExpense(expense)} />
        )}
        header={expenses.length > 0 ? <ExpenseTotals expenses={expenses} /> : null}
        empty={
          <QueryPlaceholder progress={progress}>
            <EmptyState
              icon="receipt-text-outline"
              title={t('expenses.emptyTitle')}
              message={t('expenses.emptyMessage')}
            />
          </QueryPlaceholder>
        }
      />
      {selectedExpense && (
        <ExpenseSheet expense={selectedExpense} onClose={() => setSelectedExpense(undefined)} />
      )}
    </Screen>
  );
}
