import { buildBarcodePath, type Barcode } from '@marchante/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LIGHT_PALETTE, RADIUS, SPACING } from '@/theme/tokens';

import { Text } from './Text';

const MODULE_WIDTH = 2;
const BAR_HEIGHT = 48;

/** Dark on light in both themes, because many scanners cannot read an inverted code. */
export function BarcodeImage({ barcode }: { barcode: Barcode }) {
  const { path, moduleCount } = buildBarcodePath(barcode);
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.paper, { maxWidth: moduleCount * MODULE_WIDTH }]}>
        <Svg
          width="100%"
          height={BAR_HEIGHT}
          viewBox={`0 0 ${moduleCount} 1`}
          preserveAspectRatio="none"
        >
          <Path d={path} fill={LIGHT_PALETTE.text} />
        </Svg>
      </View>
      <Text variant="caption" color="secondary" align="center">
        {barcode.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs },
  paper: {
    width: '100%',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.key,
    backgroundColor: LIGHT_PALETTE.surface,
  },
});
