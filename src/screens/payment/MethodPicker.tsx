import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import type { MethodChoice } from '@/hooks/payment/usePaymentMethods';
import { useFeature } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';
import { createThemedStyles } from '@/theme/themedStyles';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

const METHOD_ICONS = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  terminal: 'contactless-payment',
  credit: 'notebook-outline',
  voucher: 'ticket-outline',
  store_credit: 'wallet-outline',
} as const;

/** As many as fit a 360 dp screen. More of them scroll, so that the keypad keeps its room. */
const MAX_FITTING_COUNT = 5;

interface MethodPickerProps {
  methods: readonly MethodChoice[];
  value: MethodChoice | undefined;
  onChange(method: MethodChoice): void;
}

export function MethodPicker({ methods, value, onChange }: MethodPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const credit = useFeature('credit');
  const isShortScreen = useIsShortScreen();

  const scrollerRef = useRef<ScrollView>(null);
  const isSelectionOverflowing = value !== undefined && methods.indexOf(value) >= MAX_FITTING_COUNT;
  useEffect(() => {
    if (isSelectionOverflowing) scrollerRef.current?.scrollToEnd();
  }, [isSelectionOverflowing]);

  const isScrolling = methods.length > MAX_FITTING_COUNT;
  const tiles = (
    <Row wrap={!isScrolling} role="radiogroup" align="stretch" style={styles.group}>
      {methods.map((method) => {
        const isSelected = method === value;
        const isLocked = method === 'credit' && !credit.isIncluded;
        const color = isSelected ? 'accent' : 'default';
        const label = t(
          method === 'terminal' ? 'payment.methods.terminal' : `common.paymentMethods.${method}`,
        );
        const selectMethod = () => onChange(method);
        return (
          <Touchable
            key={method}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={isLocked ? () => credit.runOrOpenPlan(selectMethod) : selectMethod}
            style={[
              styles.method,
              isScrolling && styles.scrollingMethod,
              isShortScreen && styles.shortMethod,
              isSelected && styles.selectedMethod,
            ]}
          >
            <Icon name={isLocked ? 'lock-outline' : METHOD_ICONS[method]} color={color} />
            <Text
              variant="label"
              color={color}
              align="center"
              style={styles.label}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t(`payment.methods.${method}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  if (!isScrolling) return tiles;
  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {tiles}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { gap: 6, flexGrow: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  // At 360 and 390 dp, this leaves the sixth tile partly visible.
  scrollingMethod: { minWidth: 58 },
  // The tiles are equal until large text makes a label wider than this.
  label: { minWidth: 48 },
  method: {
    flexGrow: 1,
    minHeight: 64,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    backgroundColor: palette.surface,
    borderColor: palette.border,
  },
  shortMethod: { minHeight: 52 },
  selectedMethod: { backgroundColor: palette.tones.accent.fill, borderColor: palette.primary },
}));
