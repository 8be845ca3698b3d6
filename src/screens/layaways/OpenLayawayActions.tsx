import { calculateLayawayBalance, type Cents } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { useLayawayActions } from '@/hooks/layaways/useLayawayActions';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import type { LayawayProps } from './LayawayLoader';
import { PartialAmountSheet } from './PartialAmountSheet';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';

function DeliveryButton({ layaway: { id: layawayId } }: LayawayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const shift = useOpenShift();
  const { deliverLayaway } = useLayawayActions(layawayId);
  const [isOpeningShift, setIsOpeningShift] = useState(false);
  const delivery = useAction(async (shiftId: string) => {
    setIsOpeningShift(false);
    await deliverLayaway(shiftId);
    navigation.navigate('LayawayReceipt', { layawayId, changeCents: 0 });
  });

  async function confirmDelivery(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('layaways.delivery.title'),
      message: t('layaways.delivery.message'),
      confirmLabel: t('layaways.delivery.confirm'),
    });
    if (!isConfirmed) return;
    if (shift) await delivery.run(shift.id);
    else setIsOpeningShift(true);
  }

  return (
    <>
      <Button
        label={t('layaways.delivery.action')}
        isLoading={delivery.isRunning}
        onPress={confirmDelivery}
      />
      {isOpeningShift && (
        <OpenShiftSheet onOpened={delivery.run} onClose={() => setIsOpeningShift(false)} />
      )}
    </>
  );
}

/** The pinned actions of an open layaway. */
export function OpenLayawayActions({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isTypingAmount, setIsTypingAmount] = useState(false);
  const balanceCents = calculateLayawayBalance(layaway);
  if (balanceCents === 0) return <DeliveryButton layaway={layaway} />;

  function openPayment(amountCents: Cents, isDelivery: boolean): void {
    setIsTypingAmount(false);
    navigation.navigate('LayawayPayment', { layawayId: layaway.id, amountCents, isDelivery });
  }

  return (
    <Row align="stretch">
      <Button
        variant="secondary"
        label={t('layaways.payment.action')}
        onPress={() => setIsTypingAmount(true)}
      />
      <Button
        fill
        label={t('layaways.payment.payOffTitle')}
        onPress={() => openPayment(balanceCents, true)}
      />
      {isTypingAmount && (
        <PartialAmountSheet
          title={t('layaways.instalment')}
          maxCents={balanceCents}
          confirmLabel={t('layaways.continue')}
          describeRest={(amount) => t('layaways.rest', { amount })}
          onConfirm={(amountCents) => openPayment(amountCents, false)}
          onClose={() => setIsTypingAmount(false)}
        />
      )}
    </Row>
  );
}
