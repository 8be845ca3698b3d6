import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Stack';

/**
 * One of several panels that fill the same parent. A hidden one stays mounted at its last height, so its lists
 * neither measure nor render until it is shown again.
 */
export function StackedPanel({ isShown, children }: { isShown: boolean; children: ReactNode }) {
  const [height, setHeight] = useState<number>();
  const keepsHeight = !isShown && height !== undefined;
  return (
    <Column
      aria-hidden={!isShown}
      onLayout={({ nativeEvent: { layout } }) =>
        isShown && layout.height > 0 && setHeight(layout.height)
      }
      style={[styles.panel, keepsHeight ? { height } : styles.filling, !isShown && styles.hidden]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, left: 0, right: 0 },
  filling: { bottom: 0 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
