import {
  formatMoney,
  isRefundPending,
  listCentsByMethod,
  type PaymentMethod,
} from '@marchante/domain';

import { Card } from '@/components/atoms/Card';
import { DashedDivider } from '@/components/atoms/DashedDivider';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ValueRow } from '@/components/molecules/ValueRow';
import { describeStoredLine } from '@/hooks/pricing/saleLineRows';
import { useSaleReturns } from '@/hooks/sales/useSaleReturns';
import { useSaleRefunds } from '@/hooks/terminals/useSaleRefunds';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useTranslation } from '@/i18n/useTranslation';

import type { SaleProps } from './SaleLoader';
import { MissingDocumentsNotice } from '../shared/MissingDocumentsNotice';

/** A card for each of the sale's returns and for its void. */
export function SaleReturnList({ sale }: SaleProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const getMemberName = useMemberNames();
  const saleReturns = useSaleReturns(sale);
  const charges = useSaleRefunds(sale).map(({ charge }) => charge);
  const getRefundLabel = (index: number, method: PaymentMethod) =>
    t(
      isRefundPending({ sale, charges, saleReturns: saleReturns.documents }, index, method)
        ? 'terminals.refund.pendingBy'
        : 'shifts.refundBy',
      { method: t(`common.paymentMethods.${method}`) },
    );
  const cards = saleReturns.documents.map(
    ({ id, type, createdAtMs, memberId, lines, refunds }, index) => (
      <Card key={id}>
        <Row wrap justify="space-between">
          <Text variant="bodyStrong">{t(`shifts.activity.${type}`)}</Text>
          <Text variant="caption" color="secondary">
            {getMemberName(memberId)} · {formatDayAndTime(createdAtMs)}
          </Text>
        </Row>
        <DashedDivider />
        {lines.map(({ lineIndex, quantityMilli, refundCents, isWaste }) => {
          const line = sale.lines[lineIndex];
          return (
            line && (
              <ValueRow
                key={lineIndex}
                label={[
                  describeStoredLine(t, { ...line, quantityMilli }),
                  isWaste && t('sales.waste.label'),
                ]
                  .filter(Boolean)
                  .join(' · ')}
                value={formatMoney(refundCents)}
              />
            )
          );
        })}
        {listCentsByMethod(refunds).map(({ method, amountCents }) => (
          <ValueRow
            key={method}
            label={getRefundLabel(index, method)}
            value={formatMoney(-amountCents)}
            valueColor="danger"
          />
        ))}
      </Card>
    ),
  );
  return (
    <>
      {cards}
      <MissingDocumentsNotice progress={saleReturns} title={t('sales.detail.returnsMissing')} />
    </>
  );
}
