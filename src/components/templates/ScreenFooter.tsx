import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/themedStyles';
import { PRIMARY_ACTION_HEIGHT, SPACING } from '@/theme/tokens';

import { Column } from '../atoms/Stack';
import { ToastClearance } from '../atoms/ToastClearance';
import { useHasToast } from '../toastOffset';

const BORDER_WIDTH = 1;

/** The height of a footer with one primary button, above the safe area. Starting from it saves most screens a render. */
export const USUAL_FOOTER_HEIGHT = PRIMARY_ACTION_HEIGHT + 2 * SPACING.md + BORDER_WIDTH;

interface ScreenFooterProps {
  /** The safe area that the footer pads, in dp. */
  bottomInset: number;
  contentStyle: StyleProp<ViewStyle>;
  /** The height excludes `bottomInset`. */
  onHeightChange?(height: number): void;
  children: ReactNode;
}

/** Pins its controls at the bottom, and keeps the toast above them. */
export function ScreenFooter({
  bottomInset,
  contentStyle,
  onHeightChange,
  children,
}: ScreenFooterProps) {
  const styles = useStyles();
  const hasToast = useHasToast();
  return (
    <View
      onLayout={onHeightChange && createLayoutHandler(bottomInset, onHeightChange)}
      style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
    >
      <Column gap="sm" style={contentStyle}>
        {children}
      </Column>
      {hasToast && <FooterToastClearance bottomInset={bottomInset} />}
    </View>
  );
}

/** Measures the footer, which it covers. It is mounted only with a toast, so that a scan renders no footer twice. */
function FooterToastClearance({ bottomInset }: { bottomInset: number }) {
  const styles = useStyles();
  const [height, setHeight] = useState(USUAL_FOOTER_HEIGHT);
  return (
    <View
      testID="footer-toast-clearance"
      onLayout={createLayoutHandler(bottomInset, setHeight)}
      style={styles.cover}
    >
      <ToastClearance height={height} />
    </View>
  );
}

function createLayoutHandler(bottomInset: number, onHeightChange: (height: number) => void) {
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen under another one can measure 0.
    if (layout.height > 0) onHeightChange(Math.round(layout.height - bottomInset));
  };
}

const useStyles = createThemedStyles(({ surface, border }) => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTH,
    backgroundColor: surface,
    borderColor: border,
  },
  cover: {
    position: 'absolute',
    top: -BORDER_WIDTH,
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
}));
