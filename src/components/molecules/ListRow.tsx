import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Icon } from '../atoms/Icon';
import { Column } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A right-aligned figure, with `detail` under it. */
  value?: string;
  detail?: string;
  /** Right-aligned content under `value`, such as a Badge or a Stepper. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  detail,
  trailing,
  hasChevron,
  onPress,
}: ListRowProps) {
  const hasTrailingColumn = Boolean(value || detail || trailing);
  const content = (
    <>
      {leading}
      <Column gap="none" fill>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {hasTrailingColumn && (
        <Column gap="none" align="flex-end" style={styles.trailing}>
          {value ? <Text variant="bodyStrong">{value}</Text> : null}
          {detail ? (
            <Text variant="caption" color="secondary" align="right">
              {detail}
            </Text>
          ) : null}
          {trailing}
        </Column>
      )}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="secondary" />
        </View>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // The glyph is much narrower than its box.
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  trailing: { maxWidth: '60%' },
});
