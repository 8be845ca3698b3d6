import { buildUnlistedLine, type Cents } from '@marchante/domain';

import { AmountSheet } from '@/components/organisms/KeypadSheet';
import { useServices } from '@/hooks/appContext';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';

/** Sells an amount without a product or a name. */
export function BareAmountSheet() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { addPricedLine, closeSheet } = useCheckoutActions();

  function addAmount(unitPriceCents: Cents): void {
    addPricedLine(
      buildUnlistedLine({
        id: device.createId(),
        name: t('checkout.bareAmount.lineName'),
        presentationLabel: t('checkout.newProduct.pieceLabel'),
        unitPriceCents,
      }),
    );
  }

  return (
    <AmountSheet
      title={t('checkout.bareAmount.title')}
      subtitle={t('checkout.bareAmount.hint')}
      confirmLabel={t('common.add')}
      onConfirm={addAmount}
      onClose={closeSheet}
    />
  );
}
