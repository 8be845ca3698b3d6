import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useReviewCounts } from '@/hooks/team/useReviewFlags';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens';

import { TAB_ICONS, type TabName } from './useMemberRoutes';

const MAX_BADGE_COUNT = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const { openFlagCount, rejectedItemCount } = useReviewCounts();
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: palette.surface,
          borderColor: palette.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondary';
        const label = t(`navigation.routes.${name}`);
        const badgeCount = name === 'More' ? openFlagCount + rejectedItemCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityHint={
              badgeCount > 0 ? t('team.review.tabHint', { count: badgeCount }) : undefined
            }
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? palette.tones.accent.fill : palette.surface },
              ]}
            >
              <Icon name={TAB_ICONS[name]} color={color} />
              {badgeCount > 0 && (
                <View style={[styles.badge, { backgroundColor: palette.primary }]}>
                  <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1}>
                    {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                  </Text>
                </View>
              )}
            </View>
            <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  // A tab is at least as wide as its label.
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  badge: {
    position: 'absolute',
    top: -2,
    left: 32,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
