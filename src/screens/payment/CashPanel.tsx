import {
  formatMoney,
  formatShortMoney,
  getLikelyTenders,
  parseMoney,
  type Cents,
} from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { Column } from '@/components/atoms/Stack';
import { Text, type ContentColor } from '@/components/atoms/Text';
import { Keypad } from '@/components/molecules/Keypad';
import { PresetKeys } from '@/components/molecules/PresetKeys';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

interface CashPanelProps {
  /** After cash rounding. */
  dueCents: Cents;
  tenderedText: string;
  onChangeText(text: string): void;
  /** Takes the payment at once. */
  onTender(tenderedCents: Cents): void;
}

export function CashPanel({ dueCents, tenderedText, onChangeText, onTender }: CashPanelProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const tenderedCents = parseMoney(tenderedText) ?? 0;
  const changeCents = tenderedCents > 0 ? tenderedCents - dueCents : 0;
  const tenders = [
    { label: t('payment.exact'), value: dueCents },
    ...getLikelyTenders(dueCents).map((value) => ({ label: formatShortMoney(value), value })),
  ];

  return (
    <>
      <PresetKeys choices={tenders} onSelect={onTender} />
      <Card style={[styles.card, isShortScreen && styles.shortCard]}>
        <CashFigure
          align="flex-start"
          label={t('payment.tendered')}
          cents={tenderedCents}
          color="default"
        />
        <CashFigure
          align="flex-end"
          label={t(changeCents < 0 ? 'payment.shortfall' : 'payment.change')}
          cents={Math.abs(changeCents)}
          color={changeCents < 0 ? 'danger' : 'success'}
        />
      </Card>
      <Keypad value={tenderedText} onChange={onChangeText} decimalCount={2} />
    </>
  );
}

interface CashFigureProps {
  label: string;
  cents: number;
  color: ContentColor;
  align: 'flex-start' | 'flex-end';
}

function CashFigure({ label, cents, color, align }: CashFigureProps) {
  const amount = formatMoney(cents);
  return (
    <Column gap="none" align={align} accessible aria-label={`${label}: ${amount}`}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text
        variant={useIsShortScreen() ? 'title' : 'figure'}
        color={cents > 0 ? color : 'secondary'}
      >
        {amount}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  shortCard: { paddingVertical: SPACING.xs },
});
