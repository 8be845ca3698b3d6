import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { SPACING } from '@/theme/tokens';

import { ScreenFooter, USUAL_FOOTER_HEIGHT } from './ScreenFooter';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { ToastClearance } from '../atoms/ToastClearance';
import { useKeyboardHeight } from '../keyboard';

/** A title that fits a 360 dp header on one line, also with large text. */
const SHORT_WORD = /^\S{1,12}$/;

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  headerRight?: ReactNode;
  /**
   * `scroll` scrolls the children and keeps the focused field visible. `readOnly` scrolls and ignores the keyboard,
   * which mounts faster. `fill` is for a CardList.
   */
  layout?: 'scroll' | 'readOnly' | 'fill';
  /** The main action, pinned at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Uses a tablet's full width instead of a centred column. */
  isWide?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  headerRight,
  layout = 'scroll',
  footer,
  isWide,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(USUAL_FOOTER_HEIGHT);

  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const bottomOffset = tabBarHeight ?? bottomInset;
  const column = !isWide && styles.column;
  const footerBar = footer && (
    <ScreenFooter
      bottomInset={bottomInset}
      contentStyle={[styles.content, column]}
      onHeightChange={layout === 'scroll' ? setFooterHeight : undefined}
    >
      {footer}
    </ScreenFooter>
  );

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: palette.background,
          paddingTop: insets.top,
          paddingBottom: footer ? 0 : bottomInset,
        },
      ]}
    >
      {title !== undefined && (
        <Row style={[styles.header, column]}>
          {!isTab && navigation.canGoBack() && (
            <View style={styles.backButton}>
              <IconButton
                icon="arrow-left"
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            </View>
          )}
          <Text
            variant="title"
            role="heading"
            numberOfLines={2}
            style={SHORT_WORD.test(title) ? styles.oneWordTitle : styles.title}
          >
            {title}
          </Text>
          {headerRight}
        </Row>
      )}
      {layout === 'scroll' && (
        <KeyboardAwareScrollView
          style={styles.fill}
          bottomOffset={(footer ? footerHeight + bottomInset : 0) + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.scrollContent, column]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {layout === 'readOnly' && (
        <ScrollView
          style={styles.fill}
          contentContainerStyle={[styles.content, styles.scrollContent, column]}
        >
          {children}
        </ScrollView>
      )}
      {layout === 'fill' && (
        <KeyboardPaddedView
          bottomOffset={bottomOffset}
          style={[styles.fill, styles.content, column]}
        >
          {children}
        </KeyboardPaddedView>
      )}
      {!footer && <ToastClearance height={0} />}
      {footerBar && layout !== 'readOnly' ? (
        <KeyboardStickyView offset={{ opened: bottomOffset }}>{footerBar}</KeyboardStickyView>
      ) : (
        footerBar
      )}
    </View>
  );
}

/** Ends its content above the keyboard, whose lowest `bottomOffset` dp cover the tab bar or the safe area. */
function KeyboardPaddedView({
  bottomOffset,
  style,
  ...props
}: ViewProps & { bottomOffset: number }) {
  const paddingBottom = Math.max(0, useKeyboardHeight() - bottomOffset);
  return <View style={[style, { paddingBottom }]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  header: { minHeight: 60, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  title: { flex: 1, minWidth: '35%' },
  // One word cannot wrap, so a badge beside it does.
  oneWordTitle: { flexGrow: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.lg },
});
