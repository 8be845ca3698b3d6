import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

const STEP_COUNT = 2;

interface StepHeaderProps {
  /** From 1. */
  stepNumber: number;
  title: string;
  message: string;
}

export function StepHeader({ stepNumber, title, message }: StepHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.controls}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Button
          variant="plain"
          label={t('starter.skip')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </Row>
      <ProgressBar
        ratio={stepNumber / STEP_COUNT}
        label={t('starter.step', { stepNumber, stepCount: STEP_COUNT })}
      />
      <Text variant="figure" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { marginHorizontal: -SPACING.md, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  title: { marginTop: SPACING.md },
});
