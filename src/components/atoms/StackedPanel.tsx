import { useState, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { Column } from './Stack';

interface StackedPanelProps {
  isShown: boolean;
  /** While hidden it stays at its last height, so that a virtualized list in it neither measures nor renders. */
  keepsHeight?: boolean;
  children: ReactNode;
}

/** One of several panels that fill the same parent. A hidden one stays mounted. */
export function StackedPanel({ isShown, keepsHeight, children }: StackedPanelProps) {
  const [height, setHeight] = useState<number>();
  const isHeightFixed = !isShown && height !== undefined;

  function saveHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isShown && layout.height > 0) setHeight(layout.height);
  }

  return (
    <Column
      aria-hidden={!isShown}
      onLayout={keepsHeight ? saveHeight : undefined}
      style={[styles.panel, isHeightFixed ? { height } : styles.filling, !isShown && styles.hidden]}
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
