import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

const SCALLOP_COUNT = 8;
const SCALLOPS_PATH = `M0 0${'a1 1 0 0 0 2 0'.repeat(SCALLOP_COUNT)}z`;

/** The logo on a shop's awning. It takes the height that the form leaves. */
export function BrandHeader() {
  const { t } = useTranslation();
  const { primary, onPrimary } = usePalette();
  return (
    <View style={styles.header}>
      <Column
        gap="none"
        align="center"
        justify="center"
        style={[styles.awning, { backgroundColor: primary }]}
      >
        <Row gap="none">
          <Image
            aria-hidden
            source={require('../../../assets/mark.png')}
            tintColor={onPrimary}
            style={styles.mark}
          />
          <Text variant="display" color="onPrimary" role="heading" style={styles.name}>
            Marchante
          </Text>
        </Row>
        <Text color="onPrimary" align="center">
          {t('account.tagline')}
        </Text>
      </Column>
      <View style={styles.scallops}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SCALLOP_COUNT * 2} 1`}
          preserveAspectRatio="none"
        >
          <Path d={SCALLOPS_PATH} fill={primary} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, maxHeight: 400, marginTop: SPACING.lg },
  awning: {
    flexGrow: 1,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
  },
  // The image has the transparent margin of an adaptive icon.
  mark: { width: 92, height: 92, margin: -20, marginRight: -SPACING.md },
  name: { fontSize: 34 },
  scallops: { height: 18, marginTop: -1 },
});
