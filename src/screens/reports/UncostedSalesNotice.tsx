import { findMissingCosts, formatMoney, sumCents, type UncostedSales } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useCostReader } from '@/hooks/reports/useCostReader';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

interface UncostedSalesNoticeProps {
  /** The summaries or shift costs behind the figure. */
  costRecords: readonly { uncostedSales?: UncostedSales }[];
  /** The sales line of "Te quedó" excludes these sales. Any other sales figure includes them. */
  isBesideResult?: boolean;
}

/** The sales that a profit figure omits, and the way to enter their costs. Renders nothing without any. */
export function UncostedSalesNotice({ costRecords, isBesideResult }: UncostedSalesNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = usePalette().tones.warning.fill;
  const reader = useCostReader();
  const uncostedSales = useMemo(() => findMissingCosts(costRecords, reader), [costRecords, reader]);
  const uncostedCents = sumCents(Object.values(uncostedSales).map((sold) => sold.revenueCents));
  if (uncostedCents === 0) return null;
  const amount = formatMoney(uncostedCents);
  return (
    <Touchable
      style={[styles.notice, { backgroundColor }]}
      onPress={() => navigation.navigate('MissingCosts', { uncostedSales })}
    >
      <Icon name="help-circle-outline" color="warning" />
      <Column gap="none" fill>
        <Text variant="bodyStrong" color="warning">
          {t(`reports.uncosted.${isBesideResult ? 'besideResult' : 'besideProfit'}`, { amount })}
        </Text>
        <Text variant="caption" color="warning">
          {t(`reports.uncosted.${isBesideResult ? 'resultMessage' : 'profitMessage'}`)}
        </Text>
      </Column>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
