import { sumCents, type NetResult, type Period } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Row } from '@/components/atoms/Stack';
import { getContentColor, Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { RowGroup } from '@/components/molecules/RowGroup';
import { formatResultLine, listResultLines } from '@/hooks/reports/useResultTicket';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { SPACING } from '@/theme/tokens';

const LINE_APPEARANCES = {
  sales: { route: 'SalesReport', color: 'primary' },
  cost: { route: 'Margins', color: 'secondary' },
  expenses: { route: 'Expenses', color: 'warning' },
  losses: { route: 'Losses', color: 'danger' },
} as const;

/** A waterfall: each bar spans the running totals before and after its amount, in percent of the whole range. */
function getBarExtents(amountsCents: readonly number[]) {
  const totals = [0, ...amountsCents.map((_, index) => sumCents(amountsCents.slice(0, index + 1)))];
  const lowestCents = Math.min(...totals);
  const rangeCents = Math.max(...totals) - lowestCents || 1;
  const toPercent = (cents: number) => `${(100 * cents) / rangeCents}%` as const;
  return amountsCents.map((cents, index) => ({
    left: toPercent(Math.min(...totals.slice(index, index + 2)) - lowestCents),
    width: toPercent(Math.abs(cents)),
  }));
}

/** The lines of "Te quedó". Each opens its detail. */
export function ResultLines({ period, result }: { period: Period; result: NetResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const lines = listResultLines(result);
  const barExtents = getBarExtents(lines.map((line) => line.amountCents ?? 0));
  return (
    <RowGroup>
      {lines.map((line, index) => {
        const { route, color } = LINE_APPEARANCES[line.name];
        const backgroundColor = getContentColor(palette, color);
        return (
          <Touchable
            key={line.name}
            style={styles.line}
            onPress={() => navigation.navigate(route, { period })}
          >
            <Row>
              <Text fill>{t(`reports.lines.${line.name}`)}</Text>
              <Text variant="bodyStrong">{formatResultLine(t, line)}</Text>
              <Icon name="chevron-right" color="secondary" />
            </Row>
            <View aria-hidden style={[styles.track, { backgroundColor: palette.muted }]}>
              {Boolean(line.amountCents) && (
                <View style={[styles.bar, barExtents[index], { backgroundColor }]} />
              )}
            </View>
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: SPACING.md },
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
  bar: { position: 'absolute', height: 8, minWidth: 4, borderRadius: 4 },
});
