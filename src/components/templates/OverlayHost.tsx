import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { SCREEN_LEVEL, useCoveredProps } from '../modalStack';

/** Shows the sheets and dialogs of its screens, and hides the screens from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <Portal.Host>
      <View {...useCoveredProps(SCREEN_LEVEL)} style={styles.screens}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
