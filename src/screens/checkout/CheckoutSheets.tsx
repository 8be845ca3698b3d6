import { isMeasuredLine, setLineQuantity, type CartEntry } from '@marchante/domain';
import { useEffect } from 'react';

import { QuantitySheet } from '@/components/organisms/KeypadSheet';
import { useCheckout, useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { usePermission } from '@/hooks/useAccess';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { ArchivedProductSheet } from './ArchivedProductSheet';
import { BareAmountSheet } from './BareAmountSheet';
import { CartCustomerSheet } from './CartCustomerSheet';
import { DiscountSheet } from './DiscountSheet';
import { formatLinePrice } from './formatUnitPrice';
import { HeldCartsSheet } from './HeldCartsSheet';
import { LinePriceSheet } from './LinePriceSheet';
import { LineSheet } from './LineSheet';
import { NewProductSheet } from './NewProductSheet';
import { SaleMenuSheet } from './SaleMenuSheet';
import { VariantSheet } from './VariantSheet';
import { WeightSheet } from './WeightSheet';
import { BroughtContainersSheet } from '../pricing/BroughtContainersSheet';
import { PrincipalSheet } from '../pricing/PrincipalSheet';

export function CheckoutSheets() {
  const sheet = useCheckout((state) => state.sheet);
  const pendingScans = useCheckout((state) => state.pendingScans);
  const { closeSheet, addPricedLine, saveLine, processPendingScan } = useCheckoutActions();
  const { hideToast } = useFeedback();
  const canDiscount = usePermission('applyDiscounts');
  const isSheetForbidden = sheet?.type === 'discount' && !canDiscount;

  // The permission can be revoked while the sheet is open.
  useEffect(() => {
    if (isSheetForbidden) closeSheet();
  }, [isSheetForbidden, closeSheet]);

  // On a small screen, a toast's Undo would cover the sheet's keypad.
  useEffect(() => {
    if (sheet) hideToast();
  }, [sheet, hideToast]);

  // An effect, so that a waiting scan follows whatever the closing sheet did, such as holding the cart.
  useEffect(() => {
    if (!sheet && pendingScans.length > 0) processPendingScan();
  }, [sheet, pendingScans, processPendingScan]);

  switch (sheet?.type) {
    case undefined:
      return null;
    case 'newLinePrice':
      return <LinePriceSheet line={sheet.line} onPriced={addPricedLine} />;
    case 'price':
      return <LinePriceSheet line={sheet.line} onPriced={saveLine} />;
    case 'quantity':
      return isMeasuredLine(sheet.line) ? (
        <WeightSheet line={sheet.line} />
      ) : (
        <CountSheet line={sheet.line} />
      );
    case 'line':
      return <LineSheet line={sheet.line} />;
    case 'discount':
      return <DiscountSheet line={sheet.line} />;
    case 'principal':
      return <PrincipalSheet line={sheet.line} />;
    case 'broughtContainers':
      return <BroughtContainersSheet line={sheet.line} />;
    case 'variants':
      return (
        <VariantSheet groupId={sheet.groupId} name={sheet.name} variantIds={sheet.variantIds} />
      );
    case 'newProduct':
      return <NewProductSheet barcode={sheet.barcode} name={sheet.name} />;
    case 'archivedProduct':
      return <ArchivedProductSheet barcode={sheet.barcode} product={sheet.product} />;
    case 'bareAmount':
      return <BareAmountSheet />;
    case 'customer':
      return <CartCustomerSheet onClose={closeSheet} />;
    case 'menu':
      return <SaleMenuSheet />;
    case 'heldCarts':
      return <HeldCartsSheet />;
  }
}

function CountSheet({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { closeSheet, saveLine, removeLine } = useCheckoutActions();

  function saveCount(quantityMilli: number): void {
    const countedLine = setLineQuantity(line, quantityMilli);
    if (countedLine) saveLine(countedLine);
    else removeLine(line);
  }

  return (
    <QuantitySheet
      allowsZero
      unit="piece"
      title={line.name}
      subtitle={formatLinePrice(t, line)}
      confirmLabel={t('common.done')}
      onConfirm={saveCount}
      onClose={closeSheet}
    />
  );
}
