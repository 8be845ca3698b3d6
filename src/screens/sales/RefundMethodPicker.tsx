import { formatMoney, getRefundMethods, listCentsByMethod } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { ChipBar } from '@/components/molecules/ChipBar';
import { Section } from '@/components/molecules/Section';
import { ValueRow } from '@/components/molecules/ValueRow';
import type { ReturnDraft } from '@/hooks/sales/useReturnDraft';

import type { SaleProps } from './SaleLoader';

/** Chooses the first refund method, and shows how the refund is split when that method cannot take it all. */
export function RefundMethodPicker({ sale, draft }: SaleProps & { draft: ReturnDraft }) {
  const { t } = useTranslation();
  const methods = getRefundMethods(sale);
  const { cash, credit, card, transfer, terminal_clip: clip } = draft.refunds;
  const hints = [
    credit && t('sales.return.creditHint'),
    (card ?? transfer ?? clip) && t('sales.return.externalHint'),
    cash && draft.mode === 'exchange' && t('sales.return.exchangeHint'),
  ].filter(Boolean);

  return (
    <Section title={t('sales.return.method')}>
      {methods.length > 1 && (
        <ChipBar
          choices={methods.map((value) => ({ value, label: t(`common.paymentMethods.${value}`) }))}
          value={draft.method}
          onChange={draft.setMethod}
        />
      )}
      <Card>
        {listCentsByMethod(draft.refunds).map(({ method, amountCents }) => (
          <ValueRow
            key={method}
            label={t(`common.paymentMethods.${method}`)}
            value={formatMoney(amountCents)}
          />
        ))}
        {hints.length > 0 && (
          <Text variant="caption" color="secondary">
            {hints.join(' ')}
          </Text>
        )}
      </Card>
    </Section>
  );
}
