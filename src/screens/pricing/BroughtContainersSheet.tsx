import { countContainers, ONE_UNIT, setBroughtContainers, type CartEntry } from '@marchante/domain';

import { PresetKeys } from '@/components/molecules/PresetKeys';
import { QuantitySheet } from '@/components/organisms/KeypadSheet';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';

/** Asks how many empty containers the customer brings for a line. A preset saves at once. */
export function BroughtContainersSheet({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { closeSheet, saveLine } = useCheckoutActions();
  const count = countContainers(line);
  const saveCount = (broughtCount: number) => saveLine(setBroughtContainers(line, broughtCount));
  return (
    <QuantitySheet
      allowsZero
      unit="piece"
      title={t('pricing.containers.brought')}
      subtitle={line.name}
      confirmLabel={t('common.done')}
      onConfirm={(quantityMilli) => saveCount(quantityMilli / ONE_UNIT)}
      onClose={closeSheet}
    >
      <PresetKeys
        choices={[
          { label: t('pricing.containers.none'), value: 0 },
          { label: t('pricing.containers.all', { quantity: count }), value: count },
        ]}
        onSelect={saveCount}
      />
    </QuantitySheet>
  );
}
