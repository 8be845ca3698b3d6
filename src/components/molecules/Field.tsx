import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from '@/theme/tokens';

import { Column } from '../atoms/Stack';
import { Text } from '../atoms/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Points something out without blocking the form. */
  warning?: string;
  error?: string;
  /** Takes the remaining width of a Row. */
  fill?: boolean;
}

/** A label above a control, and its error, warning or hint below. */
export function Field({
  label,
  hint,
  warning,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }) {
  const message = error ?? warning ?? hint;
  const noteColor = warning ? 'warning' : 'secondary';
  return (
    <Column gap="xs" fill={fill}>
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      {children}
      {message ? (
        <Text
          variant="caption"
          color={error ? 'danger' : noteColor}
          role={error || warning ? 'alert' : undefined}
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

/** The styles that text, search and select controls share. */
export function useControlStyles({
  hasError,
  isFocused,
}: {
  hasError?: boolean;
  isFocused?: boolean;
}) {
  const palette = usePalette();
  const restingBorderColor = isFocused ? palette.primary : palette.border;
  return {
    box: [
      styles.box,
      {
        backgroundColor: palette.surface,
        borderColor: hasError ? palette.tones.danger.text : restingBorderColor,
      },
    ],
    input: [styles.input, { color: palette.text }],
    placeholderColor: palette.placeholder,
  };
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
