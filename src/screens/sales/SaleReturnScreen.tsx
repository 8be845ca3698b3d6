import { formatMoney, getRefundMethods, hasReturnableLines } from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Screen } from '@/components/templates/Screen';
import { usePaymentAccount } from '@/hooks/payment/usePaymentAccount';
import { useReturnDraft } from '@/hooks/sales/useReturnDraft';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { RefundMethodPicker } from './RefundMethodPicker';
import { describeRefunds } from './refundText';
import { ReturnLineRow } from './ReturnLineRow';
import { SaleLoader, type SaleProps } from './SaleLoader';
import { WastePicker } from './WastePicker';
import { CustomerPickerSheet } from '../shared/CustomerPickerSheet';
import { usePayingShift } from '../shifts/usePayingShift';

const RETURN_MODES = ['refund', 'exchange'] as const;

function ReturnForm({ sale }: SaleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const { askConfirmation, showToast } = useFeedback();
  const draft = useReturnDraft(sale);
  const { choosePayingShift, payingShiftSheet } = usePayingShift();
  const [isChoosingCustomer, setIsChoosingCustomer] = useState(false);
  const account = usePaymentAccount(draft.customerId, []);
  const maySell = usePermission('sell');
  const hasLines = draft.lines.length > 0;
  const { allowLeaving } = useDiscardGuard(hasLines);
  const isExchange = draft.mode === 'exchange';
  const amount = formatMoney(draft.totalCents);

  /** Checkout is a tab for most members, and a stack screen for a stock clerk. */
  function openCheckout(): void {
    const isStackScreen = navigation.getState()?.routeNames.includes('Checkout');
    navigation.dispatch(
      isStackScreen
        ? StackActions.popTo('Checkout')
        : StackActions.popTo('Tabs', { screen: 'Checkout' }),
    );
  }

  const saving = useAction(async (shiftId: string | null) => {
    await draft.submitReturn(shiftId);
    allowLeaving();
    showToast({ message: t('sales.return.done', { amount }) });
    closeScreen();
  });

  function startExchange(): void {
    const hasHeldSale = draft.startExchange();
    if (hasHeldSale) showToast({ message: t('sales.exchange.saleHeld') });
    allowLeaving();
    openCheckout();
  }

  async function confirmReturn(): Promise<void> {
    if (draft.refunds.store_credit && !draft.customerId) return setIsChoosingCustomer(true);
    const hasWaste = draft.lines.some((line) => line.isWaste);
    const isConfirmed = await askConfirmation({
      title: t('sales.return.confirmTitle'),
      message: [
        t(hasWaste ? 'sales.waste.confirmMessage' : 'sales.void.message'),
        describeRefunds(t, draft.refunds).join('\n'),
      ].join('\n\n'),
      confirmLabel: t('sales.return.confirm'),
    });
    const payer = isConfirmed && (await choosePayingShift(draft.refunds.cash ?? 0));
    if (payer) await saving.run(payer.shiftId);
  }

  function selectCustomer(customerId: string | null): void {
    draft.setCustomerId(customerId);
    setIsChoosingCustomer(false);
  }

  return (
    <Screen
      title={t('sales.return.title', { receiptNumber: sale.receiptNumber })}
      footer={
        <Button
          label={t(isExchange ? 'sales.return.submitExchange' : 'sales.return.submitRefund')}
          detail={amount}
          disabled={!hasLines || !hasReturnableLines(sale)}
          isLoading={saving.isRunning}
          onPress={isExchange ? startExchange : confirmReturn}
        />
      }
    >
      {maySell && (
        <SegmentedControl
          choices={RETURN_MODES.map((value) => ({ value, label: t(`sales.return.${value}`) }))}
          value={draft.mode}
          onChange={draft.setMode}
        />
      )}
      {sale.status === 'voided' && (
        <Notice tone="danger" message={t('errors.sale_already_voided')} />
      )}
      {draft.unfinishedExchange && (
        <Notice
          tone="warning"
          message={t('sales.exchange.unfinished', {
            amount: formatMoney(draft.unfinishedExchange.totalCents),
          })}
        />
      )}
      {sale.invoiceId && <Notice tone="warning" message={t('sales.return.invoiced')} />}
      <Section
        title={t('sales.return.lines')}
        action={
          <Badge
            tone="accent"
            icon="check-all"
            label={t('sales.return.selectAll')}
            onPress={draft.selectAllLines}
          />
        }
      >
        <RowGroup>
          {sale.lines.map((line, lineIndex) => (
            <ReturnLineRow
              key={lineIndex}
              line={line}
              quantityMilli={
                draft.lines.find((entry) => entry.lineIndex === lineIndex)?.quantityMilli ?? 0
              }
              onChange={(quantityMilli) => draft.setQuantity(lineIndex, quantityMilli)}
            />
          ))}
        </RowGroup>
      </Section>
      <WastePicker sale={sale} draft={draft} />
      {isExchange && hasLines && <Notice message={t('sales.return.exchangeHint')} />}
      {!isExchange && draft.totalCents > 0 && (
        <RefundMethodPicker
          methods={getRefundMethods(sale)}
          method={draft.method}
          refunds={draft.refunds}
          account={account}
          onChangeMethod={draft.setMethod}
          onChooseCustomer={sale.customerId ? undefined : () => setIsChoosingCustomer(true)}
        />
      )}
      {isChoosingCustomer && (
        <CustomerPickerSheet
          selectedId={draft.customerId}
          onSelect={selectCustomer}
          onClose={() => setIsChoosingCustomer(false)}
        />
      )}
      {payingShiftSheet}
    </Screen>
  );
}

export function SaleReturnScreen() {
  return <SaleLoader saleId={useScreenParams<'SaleReturn'>().saleId} component={ReturnForm} />;
}
