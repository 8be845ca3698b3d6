import { zodResolver } from '@hookform/resolvers/zod';
import { formatMoney, planPurchaseSchema, type PaidPlan } from '@marchante/domain';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { FormTextField } from '@/components/molecules/FormTextField';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { Sheet } from '@/components/organisms/Sheet';
import { useWorkspace } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

interface PurchaseProps {
  plan: PaidPlan;
  priceCents: number;
  /** The day of the first payment, when it waits for the end of a paid month. */
  startDate: string | undefined;
  /** The store has paid days left, which a new subscription does not refund. */
  replacesPaidPlan: boolean;
  onPurchase(payerEmail: string): Promise<void>;
}

/** A payment can finish after the sheet closes, so an error that the sheet can no longer show becomes a toast. */
function usePurchase(onPurchase: PurchaseProps['onPurchase']) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  return useAction(async (payerEmail: string) => {
    try {
      await onPurchase(payerEmail);
    } catch (error) {
      if (isMounted.current) throw error;
      showToast({ message: getErrorMessage(t, error) });
    }
  }, 'inline');
}

function PurchaseForm({
  plan,
  priceCents,
  startDate,
  replacesPaidPlan,
  onPurchase,
}: PurchaseProps) {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(planPurchaseSchema),
    defaultValues: { plan, payerEmail: member.email ?? '' },
  });
  const purchase = usePurchase(onPurchase);
  const termsName = replacesPaidPlan ? 'replacementTerms' : 'terms';
  const submitName = startDate ? 'authorize' : 'submit';
  return (
    <>
      <MainFigure value={formatMoney(priceCents)} label={t('billing.purchase.monthly')} />
      <Text variant="caption" color="secondary" align="center">
        {startDate
          ? t('billing.purchase.deferredTerms', { date: startDate })
          : t(`billing.purchase.${termsName}`)}
      </Text>
      <FormTextField
        control={control}
        name="payerEmail"
        label={t('billing.purchase.email')}
        hint={t('billing.purchase.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {purchase.errorMessage && <Notice tone="danger" message={purchase.errorMessage} />}
      <Button
        label={t(`billing.purchase.${purchase.isRunning ? 'waiting' : submitName}`)}
        isLoading={purchase.isRunning}
        onPress={handleSubmit(({ payerEmail }) => purchase.run(payerEmail))}
      />
    </>
  );
}

export function PurchaseSheet({ onClose, ...props }: PurchaseProps & { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isProtected
      title={t('billing.planName', { plan: t(`common.plans.${props.plan}`) })}
      onClose={onClose}
    >
      <PurchaseForm {...props} />
    </Sheet>
  );
}
