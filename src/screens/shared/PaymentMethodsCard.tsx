import {
  formatMoney,
  listCentsByMethod,
  type CentsByMethod,
  type PaymentMethod,
  type TicketRow,
} from '@marchante/domain';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { DashedDivider } from '@/components/atoms/DashedDivider';
import { Row } from '@/components/atoms/Stack';
import { getContentColor, type ContentColor } from '@/components/atoms/Text';
import { LegendRow } from '@/components/molecules/LegendRow';
import { Section } from '@/components/molecules/Section';
import { ValueRow } from '@/components/molecules/ValueRow';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';

const METHOD_COLORS: Record<PaymentMethod, ContentColor> = {
  cash: 'primary',
  card: 'info',
  transfer: 'success',
  terminal_point: 'danger',
  terminal_clip: 'neutral',
  voucher: 'accent',
  credit: 'warning',
  store_credit: 'default',
  exchange: 'accent',
  layaway: 'info',
};

interface PaymentMethodsCardProps {
  amounts: CentsByMethod;
  /** Listed under the methods, outside the bar. */
  otherRows?: TicketRow[];
}

/** Each method's amount and its share of the total. Renders nothing without amounts. */
export function PaymentMethodsCard({ amounts, otherRows = [] }: PaymentMethodsCardProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const methods = listCentsByMethod(amounts);
  const segments = methods.filter(({ amountCents }) => amountCents > 0);
  if (methods.length === 0 && otherRows.length === 0) return null;

  return (
    <Card>
      <Section title={t('shifts.paymentMethods')} />
      {segments.length > 0 && (
        <Row aria-hidden align="stretch" style={styles.bar}>
          {segments.map(({ method, amountCents }) => (
            <View
              key={method}
              style={[
                styles.segment,
                {
                  flexGrow: amountCents,
                  backgroundColor: getContentColor(palette, METHOD_COLORS[method]),
                },
              ]}
            />
          ))}
        </Row>
      )}
      {methods.map(({ method, amountCents }) => (
        <LegendRow
          key={method}
          color={METHOD_COLORS[method]}
          label={t(`common.paymentMethods.${method}`)}
          value={formatMoney(amountCents)}
        />
      ))}
      {methods.length > 0 && otherRows.length > 0 && <DashedDivider />}
      {otherRows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, gap: 2, marginVertical: 2, borderRadius: 4, overflow: 'hidden' },
  segment: { minWidth: 3 },
});
