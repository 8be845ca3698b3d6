import type { StoreDocument } from '@marchante/domain';

import { buildOtherPaymentRows } from '@/hooks/shifts/shiftRows';
import { useShiftSummary } from '@/hooks/shifts/useShiftSummary';
import { useTranslation } from '@/i18n/useTranslation';

import { NonIncomeCard } from '../pricing/NonIncomeCard';
import { UncostedSalesNotice } from '../reports/UncostedSalesNotice';
import { PaymentMethodsCard } from '../shared/PaymentMethodsCard';
import { SalesTiles } from '../shared/SalesTiles';

/** The sales, profit and payment methods of one shift or several. */
export function ShiftSales({ shifts }: { shifts: readonly StoreDocument<'shifts'>[] }) {
  const { t } = useTranslation();
  const { totals, netSalesCents, profitCents, uncostedCents, costs } = useShiftSummary(shifts);
  return (
    <>
      <SalesTiles
        saleCount={totals.saleCount}
        revenueCents={netSalesCents}
        profitCents={profitCents}
        uncostedCents={uncostedCents}
      />
      <UncostedSalesNotice costRecords={costs} />
      <PaymentMethodsCard amounts={totals.sales} otherRows={buildOtherPaymentRows(t, totals)} />
      <NonIncomeCard totals={totals} />
    </>
  );
}
