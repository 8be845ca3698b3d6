import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/themedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

/** A padded surface that spaces its children. */
export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ surface, border }) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: surface,
    borderColor: border,
  },
}));
