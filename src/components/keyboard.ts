import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height that the soft keyboard covers, measured from the bottom of the window. */
export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}

/** Closes the soft keyboard when an overlay opens, before the overlay's Portal mounts an `autoFocus` field. */
export function useKeyboardDismissOnMount(): void {
  useLayoutEffect(() => {
    // Without a soft keyboard the focus stays, so that HardwareScannerField still takes stray scans.
    if (KeyboardController.isVisible()) Keyboard.dismiss();
  }, []);
}
