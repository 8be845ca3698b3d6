import {
  calculateDeposit,
  calculatePrincipal,
  describeSaleLine,
  formatMoney,
  getSaleUnit,
  type CartEntry,
  type OfferLine,
} from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { AmountSheet } from '@/components/organisms/KeypadSheet';
import { Screen } from '@/components/templates/Screen';
import { formatPromotionLabel } from '@/hooks/pricing/promotionLabel';
import { useStorefrontOrder, type StorefrontOrder } from '@/hooks/storefront/useStorefrontOrder';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { formatLinePrice } from '../checkout/formatUnitPrice';
import { IncompleteCopyNotice } from '../shared/IncompleteCopyNotice';
import { ProductPicture } from '../shared/ProductPicture';

interface OrderPartProps {
  order: StorefrontOrder;
  onAskAmount(line: CartEntry): void;
}

export function OrderReview({ orderLines }: { orderLines: OfferLine[] }) {
  const { t } = useTranslation();
  const order = useStorefrontOrder(orderLines);
  const [askedLine, setAskedLine] = useState<CartEntry>();
  const { rows, missingLines, priced } = order;
  const isPartial = rows.some((row) => row.lacksAmount);
  const missingText = missingLines
    .map(({ productName: name }) =>
      name ? t('storefront.order.missingOffer', { name }) : t('storefront.order.missingProduct'),
    )
    .join('\n');

  return (
    <Screen
      title={t('storefront.order.title')}
      footer={<OrderAction order={order} onAskAmount={setAskedLine} />}
    >
      {priced.lines.length > 0 && (
        <MainFigure
          label={t(isPartial ? 'storefront.order.partialTotal' : 'storefront.order.total')}
          value={formatMoney(priced.totalCents)}
        />
      )}
      <IncompleteCopyNotice />
      <EarlierChargeNotice order={order} />
      <CartNotice order={order} />
      {missingText !== '' && (
        <Notice tone="warning" title={t('storefront.order.missingTitle')} message={missingText} />
      )}
      <OrderRows order={order} onAskAmount={setAskedLine} />
      {askedLine && (
        <AmountSheet
          title={askedLine.name}
          subtitle={
            askedLine.isOpenPrice
              ? t(`checkout.line.pricePer.${getSaleUnit(askedLine.presentationKind)}`)
              : t('pricing.billPayment.amount')
          }
          confirmLabel={t('common.done')}
          onConfirm={(amountCents) => {
            order.setAmount(askedLine, amountCents);
            setAskedLine(undefined);
          }}
          onClose={() => setAskedLine(undefined)}
        />
      )}
    </Screen>
  );
}

function EarlierChargeNotice({ order: { earlierCharge } }: { order: StorefrontOrder }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  if (!earlierCharge) return null;

  const { receiptNumber, createdAtMs, totalCents, status } = earlierCharge;
  return (
    <Notice
      tone="warning"
      title={t(status === 'open' ? 'storefront.order.laidAway' : 'storefront.order.charged')}
      message={t('storefront.order.chargedMessage', {
        receiptNumber,
        time: formatDayAndTime(createdAtMs),
        amount: formatMoney(totalCents),
      })}
    />
  );
}

function CartNotice({ order }: { order: StorefrontOrder }) {
  const { t } = useTranslation();
  if (order.isCurrent) return <Notice message={t('storefront.order.isCurrent')} />;
  if (order.isHeld) return <Notice message={t('storefront.order.isHeld')} />;
  if (!order.hasSaleInProgress || order.rows.length === 0) return null;
  return <Notice icon="pause" message={t('storefront.order.holdHint')} />;
}

function OrderRows({ order, onAskAmount }: OrderPartProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {order.rows.map(({ line, product, asksAmount }) => {
        const priced = order.priced.lines.find(({ id }) => id === line.id);
        const promotion =
          priced?.promotion &&
          priced.discounts.length > 0 &&
          formatPromotionLabel(t, priced.promotion.rule, line.presentationKind);
        const depositCents = calculateDeposit(line);
        return (
          <ListRow
            key={line.id}
            leading={<ProductPicture product={product} />}
            title={describeSaleLine(line)}
            subtitle={priced && (promotion || formatLinePrice(t, line))}
            value={priced && formatMoney(priced.totalCents + calculatePrincipal(line))}
            detail={
              depositCents > 0
                ? t('storefront.order.deposit', { amount: formatMoney(depositCents) })
                : undefined
            }
            trailing={
              !priced && <Badge tone="warning" label={t('storefront.order.amountMissing')} />
            }
            onPress={asksAmount ? () => onAskAmount(line) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}

function OrderAction({ order, onAskAmount }: OrderPartProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const unpricedLine = order.rows.find((row) => row.lacksAmount)?.line;
  const openCheckout = () =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Checkout' }));

  const acceptOrder = useAction(async () => {
    if (order.hasSaleInProgress) {
      order.holdOrder();
      navigation.goBack();
      showToast({ message: t('storefront.order.held') });
    } else {
      order.startSale();
      openCheckout();
    }
  });

  if (order.isCurrent || order.isHeld || order.rows.length === 0)
    return <Button label={t('storefront.order.goToCheckout')} onPress={openCheckout} />;
  if (unpricedLine)
    return (
      <Button label={t('storefront.order.typeAmount')} onPress={() => onAskAmount(unpricedLine)} />
    );
  if (order.earlierCharge)
    return (
      <Button
        variant="secondary"
        size="large"
        label={t('storefront.order.sellAgain')}
        onPress={acceptOrder.run}
      />
    );
  return (
    <Button
      icon={order.hasSaleInProgress ? 'pause' : 'cart-outline'}
      label={t(order.hasSaleInProgress ? 'storefront.order.hold' : 'storefront.order.open')}
      onPress={acceptOrder.run}
    />
  );
}
