import { formatMoney, toCents, type CartEntry, type Cents } from '@marchante/domain';

import { PresetKeys } from '@/components/molecules/PresetKeys';
import { AmountSheet } from '@/components/organisms/KeypadSheet';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';

const PRESETS = [20, 50, 100, 200].map((pesos) => ({
  label: `$${pesos}`,
  value: toCents(pesos * 100),
}));

/** Asks for the amount of a top-up or a bill. A preset saves at once. */
export function PrincipalSheet({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { closeSheet, saveLine } = useCheckoutActions();
  const savePrincipal = (principalCents: Cents) => saveLine({ ...line, principalCents });
  return (
    <AmountSheet
      title={line.name}
      subtitle={
        line.unitPriceCents > 0
          ? t('pricing.billPayment.amountHint', { amount: formatMoney(line.unitPriceCents) })
          : t('pricing.billPayment.amount')
      }
      confirmLabel={t(line.principalCents ? 'common.save' : 'common.add')}
      onConfirm={savePrincipal}
      onClose={closeSheet}
    >
      <PresetKeys choices={PRESETS} onSelect={savePrincipal} />
    </AmountSheet>
  );
}
