import { hasValidCheckDigit, type ScaleLabelLayout } from '@marchante/domain';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

const DATA_DIGIT_COUNT = 12;
const EXAMPLE_ITEM_CODE = '12';
const EXAMPLE_VALUES = { weight: '750', price: '2250' };

/** The digits that a scale with `layout` prints, coloured by their meaning. */
export function ScaleLabelExample({ layout }: { layout: ScaleLabelLayout }) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const { prefixLength, valueLength, valueType } = layout;
  const itemLength = DATA_DIGIT_COUNT - prefixLength - valueLength;
  const parts = [
    { name: 'prefix', tone: 'info', digits: '2'.padEnd(prefixLength, '0') },
    { name: 'item', tone: 'accent', digits: EXAMPLE_ITEM_CODE.padStart(itemLength, '0') },
    {
      name: valueType,
      tone: 'success',
      digits: EXAMPLE_VALUES[valueType].padStart(valueLength, '0'),
    },
  ] as const;
  const dataDigits = parts.map((part) => part.digits).join('');
  const checkDigit = [...'0123456789'].find((digit) => hasValidCheckDigit(dataDigits + digit));

  return (
    <Card style={styles.card}>
      <Row gap="xs" justify="center" wrap>
        {parts.map(({ name, tone, digits }) => (
          <View key={name} style={[styles.digits, { backgroundColor: tones[tone].fill }]}>
            <Text variant="figure" color={tone} maxFontSizeMultiplier={1}>
              {digits}
            </Text>
          </View>
        ))}
        <Text variant="figure" color="secondary" maxFontSizeMultiplier={1}>
          {checkDigit}
        </Text>
      </Row>
      <Row justify="center" wrap>
        {parts.map(({ name, tone }) => (
          <Badge key={name} tone={tone} label={t(`settings.scale.parts.${name}`)} />
        ))}
      </Row>
      <Text variant="caption" color="secondary" align="center">
        {t(`settings.scale.example.${valueType}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  digits: { padding: SPACING.sm, borderRadius: RADIUS.key },
});
