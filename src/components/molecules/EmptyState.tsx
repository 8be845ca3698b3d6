import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/theme/icons';
import { SPACING, type Tone } from '@/theme/tokens';

import { IconTile } from '../atoms/IconTile';
import { Column } from '../atoms/Stack';
import { Text } from '../atoms/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} isRound />
      <Column gap="xs">
        <Text variant="button" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  actions: { minWidth: 200, marginTop: SPACING.xs },
});
