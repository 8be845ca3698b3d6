import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../keyboard';
import { SCREEN_LEVEL } from '../modalStack';
import { useHasToast, useToastClearance } from '../toastOffset';

/** Keeps the toast above `height` dp of pinned controls, which rest on the tab bar, the safe area or the keyboard. */
export function ToastClearance({ height }: { height: number }) {
  return useHasToast() ? <ReservedArea height={height} /> : null;
}

function ReservedArea({ height }: { height: number }) {
  const insets = useSafeAreaInsets();
  const bottomOffset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const reservedHeight = height + Math.max(bottomOffset, useKeyboardHeight());
  useToastClearance(SCREEN_LEVEL, useIsFocused() ? reservedHeight : 0);
  return null;
}
