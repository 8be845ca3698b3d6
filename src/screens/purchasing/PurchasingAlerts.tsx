import { formatMoney, sumSupplierDebts, type SupplierVisit } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useSupplierDebts, useTomorrowVisits } from '@/hooks/purchasing/useSupplierVisits';
import { usePermission } from '@/hooks/useAccess';
import { capitalize } from '@/i18n/capitalize';
import { useTranslation } from '@/i18n/useTranslation';

/** `Mañana viene Refrescos · Aparta $1,850.00 · pedido listo`. */
export function TomorrowVisitRow({ visit }: { visit: SupplierVisit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canViewCost = usePermission('viewCost');
  const { supplier, openOrders, suggestedLines, cashCents } = visit;
  const subtitleParts = [
    canViewCost &&
      cashCents > 0 &&
      t('purchasing.visit.setAside', { amount: formatMoney(cashCents) }),
    suggestedLines.length > 0
      ? t('purchasing.visit.suggested')
      : t(openOrders.length > 0 ? 'purchasing.visit.ordered' : 'purchasing.visit.noOrder'),
  ];
  return (
    <ListRow
      hasChevron
      title={t('purchasing.visit.tomorrow', { name: supplier.name })}
      subtitle={capitalize(subtitleParts.filter(Boolean).join(' · '))}
      leading={<IconTile icon="truck-outline" tone="info" />}
      onPress={() => navigation.navigate('Supplier', { supplierId: supplier.id })}
    />
  );
}

/** Tomorrow's suppliers and the debts. It shows nothing when there are none. */
export function PurchasingAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canViewCost = usePermission('viewCost');
  const visits = useTomorrowVisits();
  const debts = useSupplierDebts();
  return (
    <RowGroup>
      {visits.map((visit) => (
        <TomorrowVisitRow key={visit.supplier.id} visit={visit} />
      ))}
      {canViewCost && debts.length > 0 && (
        <ListRow
          hasChevron
          title={t('purchasing.debts.total', { amount: formatMoney(sumSupplierDebts(debts)) })}
          subtitle={t('purchasing.debts.supplierCount', { count: debts.length })}
          leading={<IconTile icon="cash-clock" tone="danger" />}
          onPress={() => navigation.navigate('SupplierDebts')}
        />
      )}
    </RowGroup>
  );
}
