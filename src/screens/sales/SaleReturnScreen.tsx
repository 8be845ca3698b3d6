import { formatMoney, hasReturnableLines } from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Screen } from '@/components/templates/Screen';
import { useReturnDraft } from '@/hooks/sales/useReturnDraft';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenParams } from '@/hooks/useScreenParams';

import { RefundMethodPicker } from './RefundMethodPicker';
import { describeRefunds } from './refundText';
import { ReturnLineRow } from './ReturnLineRow';
import { SaleLoader, type SaleProps } from './SaleLoader';
import { WastePicker } from './WastePicker';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';

const RETURN_MODES = ['refund', 'exchange'] as const;

function ReturnForm({ sale }: SaleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showToast } = useFeedback();
  const draft = useReturnDraft(sale);
  const openShiftId = useOpenShift()?.id ?? null;
  const [isOpeningShift, setIsOpeningShift] = useState(false);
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
    setIsOpeningShift(false);
    await draft.submitReturn(shiftId);
    allowLeaving();
    showToast({ message: t('sales.return.done', { amount }) });
    if (isExchange) openCheckout();
    else navigation.goBack();
  });

  async function confirmReturn(): Promise<void> {
    const hasWaste = draft.lines.some((line) => line.isWaste);
    const needsShift = Boolean(draft.refunds.cash) && !openShiftId;
    const isConfirmed = await askConfirmation({
      title: t('sales.return.confirmTitle'),
      message: [
        t(hasWaste ? 'sales.waste.confirmMessage' : 'sales.void.message'),
        describeRefunds(t, draft.refunds).join('\n'),
        needsShift && t('sales.void.needsShift'),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('sales.return.confirm'),
    });
    if (!isConfirmed) return;
    if (needsShift) setIsOpeningShift(true);
    else await saving.run(openShiftId);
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
          onPress={confirmReturn}
        />
      }
    >
      <SegmentedControl
        choices={RETURN_MODES.map((value) => ({ value, label: t(`sales.return.${value}`) }))}
        value={draft.mode}
        onChange={draft.setMode}
      />
      {sale.status === 'voided' && (
        <Notice tone="danger" message={t('errors.sale_already_voided')} />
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
      {draft.totalCents > 0 && <RefundMethodPicker sale={sale} draft={draft} />}
      {isOpeningShift && (
        <OpenShiftSheet onOpened={saving.run} onClose={() => setIsOpeningShift(false)} />
      )}
    </Screen>
  );
}

export function SaleReturnScreen() {
  return <SaleLoader saleId={useScreenParams<'SaleReturn'>().saleId} component={ReturnForm} />;
}
