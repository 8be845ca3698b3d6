import { calculateChange, formatMoney, type Cents, type SalePayment } from '@marchante/domain';
import type { ReactNode } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { HardwareScannerField } from '@/components/organisms/HardwareScannerField';
import { Screen } from '@/components/templates/Screen';
import type { PaymentController } from '@/hooks/payment/paymentController';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

interface PaymentLayoutProps {
  controller: PaymentController;
  amountCents: Cents;
  /** Absent when `amountCents` is the sale's total. */
  amountLabel?: string;
  /** False when `children` list the payments. */
  hasPaymentBadges?: boolean;
  headerRight?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The amount due and the payments taken so far, above the controls of one payment. */
export function PaymentLayout({
  controller,
  amountCents,
  amountLabel,
  hasPaymentBadges = true,
  headerRight,
  footer,
  children,
}: PaymentLayoutProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isShortScreen = useIsShortScreen();
  const { progress, partWithChange, errorMessage, canRemovePayment, removePayment } = controller;
  return (
    <Screen
      title={controller.title ?? t('payment.title')}
      headerRight={headerRight}
      footer={footer}
    >
      <Column gap={isShortScreen ? 'sm' : 'md'}>
        <AmountDue cents={amountCents} label={amountLabel} />
        {hasPaymentBadges && progress.payments.length > 0 && (
          <Row wrap justify="center">
            {progress.payments.map((payment, index) => (
              <PaymentBadge
                key={index}
                payment={payment}
                onRemove={canRemovePayment(payment) ? removePayment : undefined}
              />
            ))}
          </Row>
        )}
        {partWithChange && <ChangeNotice payment={partWithChange} />}
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        {children}
        {/* It takes a stray scan, whose Enter would otherwise press the focused button. */}
        <HardwareScannerField onScan={() => showToast({ message: t('payment.scanIgnored') })} />
      </Column>
    </Screen>
  );
}

function AmountDue({ cents, label }: { cents: Cents; label?: string }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const amount = formatMoney(cents);
  if (!isShortScreen) return <MainFigure label={label ?? t('common.total')} value={amount} />;
  if (!label) return <MainFigure value={amount} />;
  return (
    <Row accessible aria-label={`${label}: ${amount}`}>
      <Text variant="overline" color="secondary" fill>
        {label}
      </Text>
      <Text variant="figure">{amount}</Text>
    </Row>
  );
}

function ChangeNotice({ payment }: { payment: SalePayment }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="success"
      icon="cash-refund"
      title={t('payment.split.giveChange', { amount: formatMoney(calculateChange([payment])) })}
      message={t('payment.split.changeDetail', {
        tendered: formatMoney(payment.tenderedCents),
        amount: formatMoney(payment.amountCents),
      })}
    />
  );
}

interface PaymentBadgeProps {
  payment: SalePayment;
  onRemove?(payment: SalePayment): void;
}

function PaymentBadge({ payment, onRemove }: PaymentBadgeProps) {
  const { t } = useTranslation();
  const label = `${t(`common.paymentMethods.${payment.method}`)} ${formatMoney(payment.amountCents)}`;
  if (!onRemove) return <Badge tone="success" icon="check" label={label} />;
  return <Badge tone="success" icon="close" label={label} onPress={() => onRemove(payment)} />;
}
