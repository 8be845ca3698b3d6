import { formatMoney, type Cents } from '@marchante/domain';
import { z } from 'zod';

import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { useDrawerCheck } from '@/hooks/shifts/useDrawerCheck';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { usePermission } from '@/hooks/useAccess';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

/** With `credit`, nothing is paid yet. */
export const paymentSourceSchema = z.enum(['drawer', 'other', 'credit']);
export type PaymentSource = z.infer<typeof paymentSourceSchema>;

/** The member's open shift, when they may take cash from it. */
export function usePayingDrawerId(): string | undefined {
  const shift = useOpenShift();
  return usePermission('moveCash') ? shift?.id : undefined;
}

/**
 * Returns the check that precedes a payment to a supplier. It resolves with the paying shift's id, which is null
 * for any source but an open drawer, or with undefined when the member declines.
 */
export function usePaymentSourceCheck() {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const checkDrawer = useDrawerCheck();
  const drawerId = usePayingDrawerId();
  return async (source: PaymentSource, amountCents: Cents) => {
    if (source !== 'drawer') return { shiftId: null };
    if (drawerId)
      return (await checkDrawer(drawerId, amountCents)) ? { shiftId: drawerId } : undefined;
    const isConfirmed = await askConfirmation({
      title: t('purchasing.payment.closedDrawer.title'),
      message: t('purchasing.payment.closedDrawer.message', { amount: formatMoney(amountCents) }),
      confirmLabel: t('purchasing.payment.closedDrawer.confirm'),
    });
    return isConfirmed ? { shiftId: null } : undefined;
  };
}

interface PaymentSourceFieldProps {
  value: PaymentSource;
  onChange(source: PaymentSource): void;
  allowsCredit?: boolean;
}

export function PaymentSourceField({ value, onChange, allowsCredit }: PaymentSourceFieldProps) {
  const { t } = useTranslation();
  const canMoveCash = usePermission('moveCash');
  const hasDrawer = usePayingDrawerId() !== undefined;
  const sources: PaymentSource[] = ['other'];
  if (hasDrawer) sources.unshift('drawer');
  if (allowsCredit) sources.push('credit');
  const source = sources.includes(value) ? value : 'other';
  const lacksShift = source === 'other' && canMoveCash && !hasDrawer;
  return (
    <Column gap="xs">
      {sources.length > 1 && (
        <SegmentedControl
          value={source}
          onChange={onChange}
          choices={sources.map((each) => ({
            value: each,
            label: t(`purchasing.payment.sources.${each}`),
          }))}
        />
      )}
      <Text variant="caption" color="secondary" align="center">
        {t(`purchasing.payment.hints.${lacksShift ? 'noShift' : source}`)}
      </Text>
    </Column>
  );
}
