import { useTranslation } from 'react-i18next';

import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { usePermission } from '@/hooks/useAccess';

/** With `credit`, nothing is paid yet. */
export type PaymentSource = 'drawer' | 'other' | 'credit';

/** The member's open shift, when they may take cash from it. */
export function usePayingDrawerId(): string | undefined {
  const shift = useOpenShift();
  return usePermission('moveCash') ? shift?.id : undefined;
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
