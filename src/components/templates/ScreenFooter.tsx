import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '@/theme/themedStyles';
import { PRIMARY_ACTION_HEIGHT, SPACING } from '@/theme/tokens';

import { Column } from '../atoms/Stack';
import { ToastClearance } from '../atoms/ToastClearance';

const BORDER_WIDTH = 1;

/** The height of a footer with one primary button, above the safe area. Starting from it saves most screens a render. */
export const USUAL_FOOTER_HEIGHT = PRIMARY_ACTION_HEIGHT + 2 * SPACING.md + BORDER_WIDTH;

interface ScreenFooterProps {
  /** The safe area that the footer pads, in dp. */
  bottomInset: number;
  /** The lowest dp of an open keyboard, which cover the tab bar or the safe area. */
  bottomOffset: number;
  contentStyle: StyleProp<ViewStyle>;
  /** The height excludes `bottomInset`. */
  onHeightChange?(height: number): void;
  children: ReactNode;
}

/** Pins its controls at the bottom and above the keyboard, and keeps the toast above them. */
export function ScreenFooter({
  bottomInset,
  bottomOffset,
  contentStyle,
  onHeightChange,
  children,
}: ScreenFooterProps) {
  const styles = useStyles();
  const [height, setHeight] = useState(USUAL_FOOTER_HEIGHT);

  function saveHeight(paddedHeight: number): void {
    // A screen under another one can measure 0.
    if (paddedHeight === 0) return;
    const newHeight = Math.round(paddedHeight - bottomInset);
    setHeight(newHeight);
    onHeightChange?.(newHeight);
  }

  return (
    <KeyboardStickyView offset={{ opened: bottomOffset }}>
      <View
        onLayout={(event) => saveHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
      >
        <Column gap="sm" style={contentStyle}>
          {children}
        </Column>
      </View>
      <ToastClearance height={height} />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ surface, border }) => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTH,
    backgroundColor: surface,
    borderColor: border,
  },
}));
