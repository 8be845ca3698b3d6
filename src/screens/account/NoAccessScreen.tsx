import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Screen } from '@/components/templates/Screen';
import type { IconName } from '@/theme/icons';

interface NoAccessScreenProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  /** The state of the unsent items. */
  children: ReactNode;
}

/** The layout of the screens that replace the store, and say why. */
export function NoAccessScreen({ footer, children, ...reason }: NoAccessScreenProps) {
  return (
    <Screen footer={footer}>
      <Column justify="center" style={styles.content}>
        <EmptyState tone="warning" {...reason} />
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
