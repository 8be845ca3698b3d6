import { zodResolver } from '@hookform/resolvers/zod';
import { formatMoney, planPurchaseSchema, type PaidPlan } from '@marchante/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { FormTextField } from '@/components/molecules/FormTextField';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { Sheet } from '@/components/organisms/Sheet';
import { useWorkspace } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';

interface PurchaseProps {
  plan: PaidPlan;
  priceCents: number;
  /** The store has paid days left, which a new subscription does not refund. */
  replacesPaidPlan: boolean;
  onPurchase(payerEmail: string): Promise<void>;
}

function PurchaseForm({ plan, priceCents, replacesPaidPlan, onPurchase }: PurchaseProps) {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(planPurchaseSchema),
    defaultValues: { plan, payerEmail: member.email ?? '' },
  });
  const purchase = useAction(
    handleSubmit(({ payerEmail }) => onPurchase(payerEmail)),
    'inline',
  );
  return (
    <>
      <MainFigure value={formatMoney(priceCents)} label={t('billing.purchase.monthly')} />
      <Text variant="caption" color="secondary" align="center">
        {t(replacesPaidPlan ? 'billing.purchase.replacementTerms' : 'billing.purchase.terms')}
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
        label={t(purchase.isRunning ? 'billing.purchase.waiting' : 'billing.purchase.submit')}
        isLoading={purchase.isRunning}
        onPress={purchase.run}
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
