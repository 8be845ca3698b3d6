import {
  clearTypedPrice,
  formatLineQuantity,
  formatMoney,
  getPresentations,
  setLinePresentation,
  type CartEntry,
} from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Sheet } from '@/components/organisms/Sheet';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { formatDiscount } from './formatDiscount';
import { formatLinePrice } from './formatUnitPrice';
import { PresentationChips } from '../shared/PresentationChips';

export function LineSheet({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { openSheet, closeSheet, saveLine, removeLine } = useCheckoutActions();
  const canDiscount = usePermission('applyDiscounts');
  const product = useDocument('products', line.productId);
  const presentations = product ? getPresentations(product) : [];

  return (
    <Sheet title={line.name} subtitle={formatLinePrice(t, line)} onClose={closeSheet}>
      {presentations.length > 1 && (
        <Section title={t('checkout.line.presentation')}>
          <PresentationChips
            presentations={presentations}
            selectedId={line.presentationId}
            onSelect={(presentation) =>
              saveLine(setLinePresentation(clearTypedPrice(line), presentation))
            }
          />
        </Section>
      )}
      <RowGroup>
        {line.principalCents ? (
          <ListRow
            hasChevron
            title={t('pricing.billPayment.amount')}
            value={formatMoney(line.principalCents)}
            onPress={() => openSheet({ type: 'principal', line })}
          />
        ) : (
          <ListRow
            hasChevron
            title={t('checkout.line.quantity')}
            value={formatLineQuantity(line)}
            onPress={() => openSheet({ type: 'quantity', line })}
          />
        )}
        {(line.isOpenPrice || canDiscount) && (
          <ListRow
            hasChevron
            title={t(
              line.principalCents ? 'pricing.billPayment.commission' : 'checkout.line.price',
            )}
            value={formatMoney(line.unitPriceCents)}
            onPress={() => openSheet({ type: 'price', line })}
          />
        )}
        {line.isPriceTyped && (
          <ListRow
            title={t('checkout.line.restorePrice')}
            onPress={() => saveLine(clearTypedPrice(line))}
          />
        )}
        {canDiscount && (
          <ListRow
            hasChevron
            title={t('checkout.discount.title')}
            value={formatDiscount(t, line.discount)}
            onPress={() => openSheet({ type: 'discount', line })}
          />
        )}
        {!canDiscount && line.discount && (
          <ListRow
            title={t('checkout.discount.remove')}
            value={formatDiscount(t, line.discount)}
            onPress={() => saveLine({ ...line, discount: null })}
          />
        )}
      </RowGroup>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('checkout.line.remove')}
        onPress={() => removeLine(line)}
      />
    </Sheet>
  );
}
