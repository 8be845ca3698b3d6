import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n/useTranslation';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import {
  DismissingBackdrop,
  InertBackdrop,
  SheetBackground,
  SheetHandle,
  UNANNOUNCED_PROPS,
} from './sheetParts';
import { SheetScrollView } from './SheetScrollView';
import { SheetToastClearance } from './SheetToastClearance';
import { IconButton } from '../atoms/IconButton';
import { Column, Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useKeyboardDismissOnMount } from '../keyboard';
import { useCoveredProps, useModalLevel } from '../modalStack';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown between the title and the close button. */
  headerRight?: ReactNode;
  onClose(): void;
  /** Keeps the full height as the content changes, for search results. */
  isTall?: boolean;
  /** Only the close and back buttons dismiss it, so that a stray touch loses no input. */
  isProtected?: boolean;
  children: ReactNode;
}

const TALL_SNAP_POINTS = ['100%'];

/** Android calls the newest listener first, so a re-render must not subscribe again above a later overlay. */
function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/** A bottom sheet that is open while it is mounted. Its content scrolls and stays above the keyboard. */
export function Sheet({
  title,
  subtitle,
  headerRight,
  onClose,
  isTall,
  isProtected,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The Portal is above every screen, also one that a notification opens over this sheet's.
  const isFocused = useIsFocused();
  useBackButton(isFocused, onClose);
  useKeyboardDismissOnMount();
  const level = useModalLevel(isFocused);
  const coveredProps = useCoveredProps(level);
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <Portal>
      <SheetToastClearance level={level} contentHeight={isTall ? Infinity : contentHeight} />
      <View
        {...coveredProps}
        aria-hidden={!isFocused || undefined}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, isFocused ? styles.visible : styles.hidden]}
      >
        <BottomSheet
          {...UNANNOUNCED_PROPS}
          topInset={insets.top + SPACING.sm}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isTall}
          enablePanDownToClose={!isProtected}
          enableContentPanningGesture={false}
          // Over-drag pads the sheet below the screen, and a field's autoFocus can scroll that into view.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          onClose={onClose}
          backdropComponent={isProtected ? InertBackdrop : DismissingBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <SheetScrollView>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
              style={styles.content}
            >
              <Row align="flex-start" style={styles.header}>
                <Row wrap fill>
                  <Column gap="none" justify="center" style={styles.title}>
                    <Text variant="title" role="heading" numberOfLines={2}>
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text variant="caption" color="secondary">
                        {subtitle}
                      </Text>
                    ) : null}
                  </Column>
                  {headerRight}
                </Row>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
              {children}
            </View>
          </SheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  visible: { pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  header: { marginRight: -SPACING.md },
  // With less width than this, `headerRight` moves under the title.
  title: { flexGrow: 1, flexBasis: 120, minHeight: TOUCH_TARGET_SIZE },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
  },
});
