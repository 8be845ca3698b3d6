import { StyleSheet } from 'react-native';

import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING, type Tone } from '@/theme/tokens';

import { Icon } from '../atoms/Icon';
import { Column, Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** An inline banner. */
export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-outline'} color={tone} />
      <Column gap="none" fill>
        {title ? (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </Column>
      {action && (
        <Touchable aria-label={action.label} hitSlop={15} onPress={() => action.onPress()}>
          <Text variant="captionStrong" color={tone} style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.card },
  action: { textDecorationLine: 'underline' },
});
