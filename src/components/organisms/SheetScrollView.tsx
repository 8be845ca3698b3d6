import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/tokens';

import { useKeyboardHeight } from '../keyboard';

/** Covers the sheet's handle and top margin, and the message under a field. */
const FIELD_CLEARANCE = 64;

/**
 * A sheet's scrolling content. Its padding grows with the keyboard, which raises the sheet.
 * When the sheet can rise no further, the focused field scrolls into view.
 */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardHeight();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', (keyboard) => {
      if (!contentRef.current) return;
      const visibleHeight = windowHeight - insets.top - keyboard.height - FIELD_CLEARANCE;
      const focusedInput = TextInput.State.currentlyFocusedInput();
      focusedInput?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const hiddenHeight = top + height - visibleHeight;
        if (hiddenHeight > 0) scrollRef.current?.scrollTo({ y: hiddenHeight });
      });
    });
    return () => subscription.remove();
  }, [windowHeight, insets.top]);

  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View
        ref={contentRef}
        collapsable={false}
        style={{ paddingBottom: SPACING.lg + Math.max(insets.bottom, keyboardHeight) }}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
