import {
  calculateOrderLineTotal,
  findNextVisitDate,
  formatMoney,
  getOrderLineKey,
  sortOrders,
  type OrderLine,
  type SupplierVisit,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { DashedDivider } from '@/components/atoms/DashedDivider';
import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import { useOrderLineFormat } from '@/hooks/purchasing/useOrderTicket';
import { useSupplierCaption } from '@/hooks/purchasing/useSupplierCaption';
import { useSupplierDebts, useSupplierVisit } from '@/hooks/purchasing/useSupplierVisits';
import { usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useUpcomingDay } from '@/hooks/useUpcomingDay';
import { useTranslation } from '@/i18n/useTranslation';

import { OrderRow } from './OrderRow';
import { MissingDocumentScreen } from '../inventory/MissingDocumentScreen';

/** The order editor shows the rest. */
const MAX_PREVIEW_LINE_COUNT = 6;

export function SupplierScreen() {
  const { t } = useTranslation();
  const visit = useSupplierVisit(
    useDocument('suppliers', useScreenParams<'Supplier'>().supplierId),
  );
  if (!visit) return <MissingDocumentScreen title={t('purchasing.supplier')} />;
  return <SupplierDetail visit={visit} />;
}

function SupplierDetail({ visit }: { visit: SupplierVisit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEditCatalog = usePermission('editCatalog');
  const { supplier, openOrders, suggestedLines: lines } = visit;
  const supplierId = supplier.id;
  const owedOrders =
    useSupplierDebts().find((debt) => debt.supplierId === supplierId)?.orders ?? [];
  const orders = [...sortOrders(openOrders), ...owedOrders];
  const openEditor = () => navigation.navigate('SupplierEditor', { supplierId });

  return (
    <Screen
      title={supplier.name}
      headerRight={
        <IconButton
          icon="pencil-outline"
          label={t('purchasing.suppliers.editTitle')}
          onPress={openEditor}
        />
      }
      footer={
        !supplier.isArchived && (
          <Button
            label={t(lines.length > 0 ? 'purchasing.visit.review' : 'purchasing.editor.newTitle')}
            onPress={() => navigation.navigate('PurchaseOrderEditor', { supplierId, lines })}
          />
        )
      }
    >
      <Text color="secondary">{useSupplierCaption()(supplier)}</Text>
      <VisitCard visit={visit} onEdit={openEditor} />
      {orders.length > 0 && (
        <Section title={t('purchasing.visit.pendingOrders')}>
          <RowGroup>
            {orders.map((order) => (
              <OrderRow key={order.id} order={order} />
            ))}
          </RowGroup>
        </Section>
      )}
      {lines.length > 0 && <SuggestionPreview lines={lines} />}
      <RowGroup>
        <ListRow
          hasChevron
          title={t('purchasing.list.receiveWithoutOrder')}
          leading={<IconTile icon="truck-outline" />}
          onPress={() => navigation.navigate('GoodsReceipt', { supplierId })}
        />
        {canEditCatalog && (
          <ListRow
            hasChevron
            title={t('prices.percentage.forSupplier')}
            leading={<IconTile icon="percent-outline" />}
            onPress={() => navigation.navigate('PriceReview', { type: 'percentage', supplierId })}
          />
        )}
      </RowGroup>
    </Screen>
  );
}

function VisitCard({ visit, onEdit }: { visit: SupplierVisit; onEdit(): void }) {
  const { t } = useTranslation();
  const canViewCost = usePermission('viewCost');
  const formatUpcomingDay = useUpcomingDay();
  const { supplier, goodsCents, debtCents, cashCents, missingCostCount } = visit;
  const visitDate = findNextVisitDate(supplier, useFormat().getToday());

  if (supplier.isArchived)
    return <Notice tone="neutral" message={t('purchasing.visit.archived')} />;
  if (!visitDate)
    return (
      <Notice
        icon="calendar-outline"
        message={t('purchasing.visit.noDays')}
        action={{ label: t('purchasing.visit.setDays'), onPress: onEdit }}
      />
    );

  const day = formatUpcomingDay(visitDate);
  if (!canViewCost || (cashCents === 0 && missingCostCount === 0))
    return <Notice icon="truck-outline" message={t('purchasing.visit.comes', { day })} />;
  return (
    <Card>
      <MainFigure
        label={t('purchasing.visit.setAsideFor', { day })}
        value={formatMoney(cashCents)}
      />
      {debtCents > 0 && (
        <>
          <DashedDivider />
          <ValueRow label={t('purchasing.order.title')} value={formatMoney(goodsCents)} />
          <ValueRow label={t('purchasing.debts.owed')} value={formatMoney(debtCents)} />
        </>
      )}
      {missingCostCount > 0 && (
        <Text variant="caption" color="secondary" align="center">
          {t('inventory.list.missingCost', { count: missingCostCount })}
        </Text>
      )}
    </Card>
  );
}

function SuggestionPreview({ lines }: { lines: OrderLine[] }) {
  const { t } = useTranslation();
  const formatLine = useOrderLineFormat();
  const hiddenCount = lines.length - MAX_PREVIEW_LINE_COUNT;
  return (
    <Section title={t('purchasing.visit.suggestion')}>
      <Card>
        {lines.slice(0, MAX_PREVIEW_LINE_COUNT).map((line) => (
          <ValueRow
            key={getOrderLineKey(line)}
            label={formatLine(line)}
            value={
              line.unitCostCents === null ? undefined : formatMoney(calculateOrderLineTotal(line))
            }
          />
        ))}
        {hiddenCount > 0 && (
          <Text variant="captionStrong" color="secondary">
            {t('purchasing.visit.moreLines', { count: hiddenCount })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
