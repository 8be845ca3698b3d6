import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/themedStyles';
import { RADIUS } from '@/theme/tokens';

interface CardListRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a list that is drawn as one card. */
export function CardListRow({ isFirst, isLast, children }: CardListRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ surface, border }) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
    backgroundColor: surface,
    borderColor: border,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
