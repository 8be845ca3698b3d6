import { useTranslation } from '@/i18n/useTranslation';
import { createThemedStyles } from '@/theme/themedStyles';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface StepperProps {
  /** Names the counted thing for screen readers. */
  label: string;
  value: string;
  onStep(step: 1 | -1): void;
  /** Opens a keypad. */
  onPressValue?(): void;
}

export function Stepper({ label, value, onStep, onPressValue }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const valueText = <Text variant="bodyStrong">{value}</Text>;
  return (
    <Row gap="none" style={styles.stepper}>
      <Touchable
        aria-label={t('common.decrease', { name: label })}
        hitSlop={{ left: 10 }}
        // The step from 1 can remove the row.
        isRepeatable={value !== '1'}
        onPress={() => onStep(-1)}
        style={styles.button}
      >
        <Icon name="minus" size={20} />
      </Touchable>
      {onPressValue ? (
        <Touchable
          aria-label={t('common.quantityOf', { name: label, quantity: value })}
          onPress={onPressValue}
          style={styles.value}
        >
          {valueText}
        </Touchable>
      ) : (
        <Row style={styles.value}>{valueText}</Row>
      )}
      <Touchable
        aria-label={t('common.increase', { name: label })}
        hitSlop={{ right: 10 }}
        isRepeatable
        onPress={() => onStep(1)}
        style={styles.button}
      >
        <Icon name="plus" size={20} />
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ muted }) => ({
  stepper: { borderRadius: RADIUS.key, backgroundColor: muted },
  button: { width: 38, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  value: {
    minWidth: 28,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
