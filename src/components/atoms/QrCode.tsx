import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

import { LIGHT_PALETTE, RADIUS, SPACING } from '@/theme/tokens';

const SVG_OPTIONS = {
  ecc: 'M',
  border: 0,
  blackColor: LIGHT_PALETTE.text,
  whiteColor: LIGHT_PALETTE.surface,
} as const;

interface QrCodeProps {
  value: string;
  size: number;
  /** Read by screen readers. */
  label: string;
}

/** Dark on light in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, size, label }: QrCodeProps) {
  const svg = useMemo(() => renderSVG(value, SVG_OPTIONS), [value]);
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_PALETTE.surface,
  },
});
