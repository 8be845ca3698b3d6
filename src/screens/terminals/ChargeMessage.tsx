import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import type { IconName } from '@/theme/icons';
import { SPACING, type Tone } from '@/theme/tokens';

interface ChargeMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The state of a charge, under its amount. Screen readers announce each change. */
export function ChargeMessage({ icon, tone, title, message }: ChargeMessageProps) {
  return (
    <Column gap="sm" align="center" aria-live="polite" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} isRound />
      <Column gap="xs">
        <Text variant="button" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.sm } });
