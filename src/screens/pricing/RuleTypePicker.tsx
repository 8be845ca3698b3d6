import type { PromotionRule } from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

type RuleType = PromotionRule['type'];

const RULE_TYPES: RuleType[] = ['bundle', 'multiBuy', 'tier', 'percentage'];

interface RuleTypePickerProps {
  value: RuleType;
  onChange(type: RuleType): void;
}

export function RuleTypePicker({ value, onChange }: RuleTypePickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const restingColors = { backgroundColor: palette.surface, borderColor: palette.border };
  const selectedColors = {
    backgroundColor: palette.tones.accent.fill,
    borderColor: palette.primary,
  };
  return (
    <Row wrap role="radiogroup" align="stretch">
      {RULE_TYPES.map((type) => {
        const isSelected = type === value;
        const name = t(`pricing.rule.types.${type}.name`);
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.tile, isSelected ? selectedColors : restingColors]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'accent' : 'default'}>
              {name}
            </Text>
            <Text variant="caption" color={isSelected ? 'accent' : 'secondary'}>
              {t(`pricing.rule.types.${type}.example`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingVertical: SPACING.sm + 2,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
