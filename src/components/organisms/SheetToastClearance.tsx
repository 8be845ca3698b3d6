import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PRIMARY_ACTION_HEIGHT, SPACING } from '@/theme/tokens';

import { useKeyboardHeight } from '../keyboard';
import { useToastClearance } from '../toastOffset';

const HANDLE_HEIGHT = 16;
/** A toast of three lines, with its margins. */
const TOAST_HEIGHT = 112;

interface SheetToastClearanceProps {
  level: number;
  contentHeight: number;
}

/** Keeps the toast above the sheet. A sheet that leaves no room there gets it above its main action. */
export function SheetToastClearance({ level, contentHeight }: SheetToastClearanceProps) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const bottomPadding = SPACING.lg + Math.max(insets.bottom, useKeyboardHeight());
  const sheetHeight = HANDLE_HEIGHT + contentHeight + bottomPadding;
  const fitsAboveSheet = sheetHeight + TOAST_HEIGHT <= windowHeight - insets.top;
  useToastClearance(level, fitsAboveSheet ? sheetHeight : bottomPadding + PRIMARY_ACTION_HEIGHT);
  return null;
}
