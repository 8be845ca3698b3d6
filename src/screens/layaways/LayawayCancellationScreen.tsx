import {
  allocateLayawayRefund,
  formatMoney,
  LAYAWAY_REFUND_METHODS,
  sumLayawayPayments,
  ZERO_CENTS,
  type Cents,
  type LayawayRefundMethod,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import { useWorkspace } from '@/hooks/appContext';
import { buildCancellationRows } from '@/hooks/layaways/layawayText';
import { useLayawayActions } from '@/hooks/layaways/useLayawayActions';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { LayawayGoods } from './LayawayGoods';
import { LayawayLoader, type LayawayProps } from './LayawayLoader';
import { LayawayUnavailable } from './LayawayUnavailable';
import { PartialAmountSheet } from './PartialAmountSheet';
import { usePayingShift } from '../shifts/usePayingShift';

const REFUND_SHARES = ['all', 'part', 'none'] as const;
type RefundShare = (typeof REFUND_SHARES)[number];

function getRefundShare(keptCents: Cents, paidCents: Cents): RefundShare {
  if (keptCents === 0) return 'all';
  return keptCents === paidCents ? 'none' : 'part';
}

function LayawayCancellation({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { documents } = useWorkspace();
  const { askConfirmation, showToast } = useFeedback();
  const { cancelLayaway } = useLayawayActions(layaway.id);
  const { choosePayingShift, payingShiftSheet } = usePayingShift();
  const [keptCents, setKeptCents] = useState(ZERO_CENTS);
  const [method, setMethod] = useState<LayawayRefundMethod>('cash');
  const [isTypingAmount, setIsTypingAmount] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const paidCents = sumLayawayPayments(layaway);
  const refunds = allocateLayawayRefund(layaway, { keptCents, method }, documents);
  const rows = buildCancellationRows(t, { refunds, keptCents });

  const cancellation = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('layaways.cancellation.question', { receiptNumber: layaway.receiptNumber }),
      message: rows.map(({ label, value }) => `${label}: ${value}`).join('\n'),
      confirmLabel: t('sales.void.confirm'),
      cancelLabel: t('sales.void.keep'),
      isDestructive: true,
    });
    const payer = isConfirmed && (await choosePayingShift(refunds.cash ?? 0));
    if (!payer) return;
    await cancelLayaway({ shiftId: payer.shiftId, refunds, keptCents });
    setIsSaved(true);
    closeScreen();
    showToast({ message: t('layaways.receipt.outcomes.cancelled') });
  }, 'inline');

  function selectShare(share: RefundShare): void {
    if (share === 'part') setIsTypingAmount(true);
    else setKeptCents(share === 'all' ? ZERO_CENTS : paidCents);
  }

  if (layaway.status !== 'open' && !cancellation.isRunning && !isSaved)
    return <LayawayUnavailable layaway={layaway} />;
  return (
    <Screen
      title={t('layaways.cancellation.title')}
      footer={
        <Button
          label={t('layaways.cancellation.confirm')}
          isLoading={cancellation.isRunning}
          onPress={cancellation.run}
        />
      }
    >
      <MainFigure label={t('layaways.cancellation.paid')} value={formatMoney(paidCents)} />
      <Section title={t('layaways.cancellation.share')}>
        <SegmentedControl
          choices={REFUND_SHARES.map((value) => ({
            value,
            label: t(`layaways.cancellation.shares.${value}`),
          }))}
          value={getRefundShare(keptCents, paidCents)}
          onChange={selectShare}
        />
      </Section>
      {keptCents < paidCents && (
        <Section title={t('layaways.cancellation.method')}>
          <SegmentedControl
            choices={LAYAWAY_REFUND_METHODS.map((value) => ({
              value,
              label: t(`payment.methods.${value}`),
            }))}
            value={method}
            onChange={setMethod}
          />
        </Section>
      )}
      <Card>
        {rows.map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </Card>
      {cancellation.errorMessage ? (
        <Notice tone="danger" message={cancellation.errorMessage} />
      ) : null}
      <Section title={t('layaways.cancellation.goods')}>
        <LayawayGoods lines={layaway.lines} />
      </Section>
      {isTypingAmount && (
        <PartialAmountSheet
          title={t('layaways.cancellation.kept')}
          maxCents={paidCents}
          confirmLabel={t('common.done')}
          describeRest={(amount) => t('layaways.cancellation.rest', { amount })}
          onConfirm={(cents) => {
            setKeptCents(cents);
            setIsTypingAmount(false);
          }}
          onClose={() => setIsTypingAmount(false)}
        />
      )}
      {payingShiftSheet}
    </Screen>
  );
}

export function LayawayCancellationScreen() {
  const { layawayId } = useScreenParams<'LayawayCancellation'>();
  return <LayawayLoader layawayId={layawayId} component={LayawayCancellation} />;
}
