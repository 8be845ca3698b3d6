import { formatShortMoney, PLANS, planSchema, type Plan } from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { SelectionMark } from '@/components/atoms/SelectionMark';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { SPACING } from '@/theme/tokens';

interface PlanOptionProps {
  plan: Plan;
  /** Undefined until the prices have loaded. */
  priceCents: number | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect(): void;
}

/** What `plan` adds to the plan below it. */
function useBenefits(plan: Plan): string[] {
  const { t } = useTranslation();
  const { features, memberLimit } = PLANS[plan];
  const lowerPlan = planSchema.options[planSchema.options.indexOf(plan) - 1];
  const members =
    memberLimit === null
      ? t('billing.unlimitedMembers')
      : t('billing.members', { count: memberLimit });
  if (!lowerPlan) return [t('billing.freeFeatures'), members];
  return [
    t('billing.includesPlan', { plan: t(`common.plans.${lowerPlan}`) }),
    ...features
      .filter((feature) => !PLANS[lowerPlan].features.includes(feature))
      .map((feature) => t(`common.features.${feature}`)),
    members,
  ];
}

export function PlanOption({ plan, priceCents, isCurrent, isSelected, onSelect }: PlanOptionProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const benefits = useBenefits(plan);
  const name = t(`common.plans.${plan}`);
  const price = priceCents === undefined ? '' : formatShortMoney(priceCents);
  return (
    <Touchable
      role="radio"
      aria-label={[name, price, isCurrent && t('billing.current'), ...benefits]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect()}
    >
      <Card style={isSelected && [styles.selected, { borderColor: palette.primary }]}>
        <Row>
          <SelectionMark type="radio" isSelected={isSelected} />
          <Row fill wrap>
            <Text variant="button">{name}</Text>
            {isCurrent && <Badge tone="accent" label={t('billing.current')} />}
          </Row>
          {price ? (
            <Text variant="title">
              {price}
              <Text variant="caption" color="secondary">
                {t('billing.perMonth')}
              </Text>
            </Text>
          ) : null}
        </Row>
        <Column gap="xs">
          {benefits.map((benefit) => (
            <Row key={benefit} gap="md" align="flex-start" style={styles.benefit}>
              <Icon name="check" size={16} color="success" />
              <Text variant="caption" color="secondary" fill>
                {benefit}
              </Text>
            </Row>
          ))}
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selected: { borderWidth: 2, padding: SPACING.lg - 1 },
  benefit: { paddingLeft: 2 },
});
