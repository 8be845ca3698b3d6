import { useEffect } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** How far from the first tap, in dp, the second one can land. */
const DOUBLE_TAP_SLOP = 32;

const useLastTap = create<{ point: { x: number; y: number } | null }>(() => ({ point: null }));

/** Blocks touches around the point of `event` for `DOUBLE_TAP_TIMEOUT_MS`. A screen reader's press has no point. */
export function blockSecondTap(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) useLastTap.setState({ point: { x: pageX, y: pageY } });
}

/**
 * An invisible view above all screens and sheets, which takes the second tap of a double tap. It mounts in the
 * same commit as the result of the first tap, so whatever that result puts under the finger is never pressed.
 */
export function DoubleTapGuard() {
  const point = useLastTap((state) => state.point);

  useEffect(() => {
    if (!point) return undefined;
    const timer = setTimeout(() => useLastTap.setState({ point: null }), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  return (
    <View
      aria-hidden
      testID="double-tap-guard"
      style={[styles.guard, { left: point.x - DOUBLE_TAP_SLOP, top: point.y - DOUBLE_TAP_SLOP }]}
    />
  );
}

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    // On Android, react-native-gesture-handler passes touches through a view that has no background.
    backgroundColor: '#00000001',
  },
});
