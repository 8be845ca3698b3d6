import { formatMoney, sumSupplierDebts } from '@marchante/domain';

import { Card } from '@/components/atoms/Card';
import { DashedDivider } from '@/components/atoms/DashedDivider';
import { EmptyState } from '@/components/molecules/EmptyState';
import { MainFigure } from '@/components/molecules/MainFigure';
import { ValueRow } from '@/components/molecules/ValueRow';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useSupplierDebts } from '@/hooks/purchasing/useSupplierVisits';
import { useDocuments } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { OrderRow } from './OrderRow';
import { ListPlaceholder } from '../inventory/ListPlaceholder';

export function SupplierDebtsScreen() {
  const { t } = useTranslation();
  const debts = useSupplierDebts();
  const suppliers = useDocuments('suppliers');
  const getSupplierName = (supplierId: string | null) =>
    suppliers.find(({ id }) => id === supplierId)?.name ?? t('purchasing.noSupplier');

  const summary = (
    <Card>
      <MainFigure label={t('purchasing.debts.owed')} value={formatMoney(sumSupplierDebts(debts))} />
      {debts.length > 1 && <DashedDivider />}
      {debts.length > 1 &&
        debts.map(({ supplierId, debtCents }) => (
          <ValueRow
            key={supplierId}
            label={getSupplierName(supplierId)}
            value={formatMoney(debtCents)}
          />
        ))}
    </Card>
  );

  return (
    <Screen title={t('purchasing.debts.title')} layout="fill">
      <CardList
        items={debts.flatMap((debt) => debt.orders)}
        getKey={(order) => order.id}
        renderRow={(order) => <OrderRow order={order} />}
        header={debts.length > 0 ? summary : null}
        empty={
          <ListPlaceholder>
            <EmptyState
              icon="check"
              tone="success"
              title={t('purchasing.debts.emptyTitle')}
              message={t('purchasing.debts.emptyMessage')}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
