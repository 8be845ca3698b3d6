import {
  addBusinessDays,
  buildSaleLines,
  canLayAway,
  countDaysUntilDue,
  formatMoney,
  formatPhoneNumber,
  formatShortMoney,
  getPricedCart,
  listDownPaymentPresets,
  sumPayments,
  type Cents,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Screen } from '@/components/templates/Screen';
import { useCart } from '@/hooks/checkout/useCart';
import { useCartProgress } from '@/hooks/payment/useCartProgress';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { DueDateRow } from './DueDateRow';
import { LayawayGoods } from './LayawayGoods';
import { PartialAmountSheet } from './PartialAmountSheet';
import { CartCustomerSheet } from '../checkout/CartCustomerSheet';

const TERM_DAY_COUNTS = [15, 30, 60];
const DEFAULT_TERM_DAY_COUNT = 30;

/** Sets the customer, the due date and the down payment of the current cart. Payment then saves the layaway. */
export function NewLayawayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useFormat().getToday();
  const cart = useCart((state) => state.cart);
  const { totalCents, payments } = useCartProgress(cart);
  const customer = useDocument('customers', cart.customerId);
  const [dueDate, setDueDate] = useState(addBusinessDays(today, DEFAULT_TERM_DAY_COUNT));
  const [sheet, setSheet] = useState<'customer' | 'downPayment'>();
  const paidCents = sumPayments(payments);

  if (!canLayAway(cart))
    return (
      <Screen title={t('layaways.new.title')}>
        <EmptyState icon="cart-outline" title={t('payment.emptyCart')} />
      </Screen>
    );

  function openPayment(downPaymentCents: Cents): void {
    setSheet(undefined);
    navigation.navigate('Payment', { layawayTerms: { downPaymentCents, dueDate } });
  }

  return (
    <Screen
      title={t('layaways.new.title')}
      footer={
        <Button
          label={t(customer ? 'layaways.new.takeDownPayment' : 'layaways.new.chooseCustomer')}
          onPress={() => setSheet(customer ? 'downPayment' : 'customer')}
        />
      }
    >
      <MainFigure label={t('common.total')} value={formatMoney(totalCents)} />
      {paidCents > 0 && (
        <Notice message={t('layaways.new.alreadyPaid', { amount: formatMoney(paidCents) })} />
      )}
      <RowGroup>
        <ListRow
          hasChevron
          title={customer?.name ?? t('layaways.new.customer')}
          subtitle={customer?.phoneNumber ? formatPhoneNumber(customer.phoneNumber) : undefined}
          leading={<IconTile icon={customer ? 'account-outline' : 'account-plus-outline'} />}
          onPress={() => setSheet('customer')}
        />
        <DueDateRow dueDate={dueDate} onChange={setDueDate} />
      </RowGroup>
      <SegmentedControl
        choices={TERM_DAY_COUNTS.map((count) => ({
          value: count,
          label: t('layaways.new.term', { count }),
        }))}
        value={countDaysUntilDue({ dueDate }, today)}
        onChange={(dayCount) => setDueDate(addBusinessDays(today, dayCount))}
      />
      <Section title={t('layaways.new.goods')}>
        <LayawayGoods lines={getPricedCart(cart).lines.flatMap(buildSaleLines)} />
      </Section>
      <Notice tone="neutral" icon="lock-outline" message={t('layaways.new.hint')} />
      {sheet === 'customer' && <CartCustomerSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'downPayment' && (
        <PartialAmountSheet
          title={t('layaways.downPayment')}
          maxCents={totalCents}
          presets={listDownPaymentPresets(totalCents, paidCents).map((value) => ({
            value,
            label: formatShortMoney(value),
          }))}
          confirmLabel={t('layaways.continue')}
          describeRest={(amount) => t('layaways.rest', { amount })}
          onConfirm={openPayment}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
