import { StyleSheet, View, type ViewProps } from 'react-native';

import { mapStyles } from '@/theme/themedStyles';
import { SPACING, type Spacing } from '@/theme/tokens';

const ALIGNMENTS = ['flex-start', 'center', 'flex-end', 'stretch', 'baseline'] as const;
const JUSTIFICATIONS = [
  'flex-start',
  'center',
  'flex-end',
  'space-between',
  'space-evenly',
] as const;

interface StackProps extends ViewProps {
  gap?: Spacing | 'none';
  align?: (typeof ALIGNMENTS)[number];
  justify?: (typeof JUSTIFICATIONS)[number];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

function getLayoutStyles({ gap = 'none', align, justify, fill }: StackProps) {
  return [
    gap !== 'none' && gapStyles[gap],
    align && alignmentStyles[align],
    justify && justificationStyles[justify],
    fill && styles.fill,
  ];
}

export function Column({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  return <View style={[getLayoutStyles({ gap, align, justify, fill }), style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  fill,
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  const layoutStyles = getLayoutStyles({ gap, align, justify, fill });
  return <View style={[layoutStyles, styles.row, wrap && styles.wrap, style]} {...props} />;
}

const gapStyles = StyleSheet.create(
  mapStyles(Object.keys(SPACING) as Spacing[], (name) => ({ gap: SPACING[name] })),
);
const alignmentStyles = StyleSheet.create(mapStyles(ALIGNMENTS, (alignItems) => ({ alignItems })));
const justificationStyles = StyleSheet.create(
  mapStyles(JUSTIFICATIONS, (justifyContent) => ({ justifyContent })),
);

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
