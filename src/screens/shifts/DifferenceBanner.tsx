import { formatMoney, type CashCount } from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { describeDifference } from '@/hooks/shifts/shiftRows';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING, type Tone } from '@/theme/tokens';

export function getDifferenceTone(differenceCents: number): Tone {
  if (differenceCents === 0) return 'success';
  return differenceCents < 0 ? 'danger' : 'warning';
}

export function DifferenceBanner({ count }: { count: CashCount }) {
  const { t } = useTranslation();
  const { differenceCents, expectedCashCents, countedCashCents } = count;
  const tone = getDifferenceTone(differenceCents);
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Row gap="md" accessible style={[styles.banner, { backgroundColor }]}>
      <Icon
        name={differenceCents === 0 ? 'check-circle-outline' : 'alert-circle-outline'}
        size={28}
        color={tone}
      />
      <Column gap="none" fill>
        <Text variant="figure" color={tone}>
          {describeDifference(t, differenceCents)}
        </Text>
        <Text variant="caption" color={tone}>
          {t('shifts.difference.detail', {
            expected: formatMoney(expectedCashCents),
            counted: formatMoney(countedCashCents),
          })}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACING.lg, paddingHorizontal: SPACING.md, borderRadius: RADIUS.card },
});
