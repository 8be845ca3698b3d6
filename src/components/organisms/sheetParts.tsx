import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

/** The library's parts announce themselves in English. Screen readers use the close button instead. */
export const UNANNOUNCED_PROPS = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityHint: null,
  accessibilityRole: null,
};

export function DismissingBackdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...UNANNOUNCED_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

export function InertBackdrop(props: BottomSheetBackdropProps) {
  return <DismissingBackdrop {...props} pressBehavior="none" />;
}

export function SheetBackground({ pointerEvents, style }: BottomSheetBackgroundProps) {
  const backgroundColor = usePalette().surface;
  return <View style={[style, styles.background, { backgroundColor, pointerEvents }]} />;
}

export function SheetHandle(props: BottomSheetHandleProps) {
  return (
    <BottomSheetHandle
      {...props}
      {...UNANNOUNCED_PROPS}
      style={styles.handle}
      indicatorStyle={{ backgroundColor: usePalette().border }}
    />
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.pill, borderTopRightRadius: RADIUS.pill },
  handle: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
