import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/themes';

import { getContentColor, type ContentColor } from './Text';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  color?: ContentColor;
}

export function ProgressBar({ ratio, label, color = 'primary' }: ProgressBarProps) {
  const palette = usePalette();
  const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.muted }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: getContentColor(palette, color) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
