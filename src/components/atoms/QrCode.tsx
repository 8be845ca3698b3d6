import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { LIGHT_PALETTE, RADIUS, SPACING } from '@/theme/tokens';

interface QrCodeProps {
  value: string;
  size: number;
  /** Read by screen readers. */
  label: string;
}

/** Dark on light in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, size, label }: QrCodeProps) {
  const { text, surface } = LIGHT_PALETTE;
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} color={text} backgroundColor={surface} />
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
