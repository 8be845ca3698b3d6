import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

import { IconButton } from '../atoms/IconButton';
import { Column, Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';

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

function DismissingBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    />
  );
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
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <BottomSheet
        accessible={false}
        topInset={insets.top + SPACING.sm}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose={!isProtected}
        enableContentPanningGesture={false}
        onClose={onClose}
        backdropComponent={isProtected ? InertBackdrop : DismissingBackdrop}
        backgroundStyle={[styles.background, { backgroundColor: palette.surface }]}
        handleStyle={styles.handle}
        handleIndicatorStyle={{ backgroundColor: palette.border }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[
              styles.content,
              { paddingBottom: SPACING.lg + Math.max(insets.bottom, keyboardHeight) },
            ]}
          >
            <Row style={styles.header}>
              <Column gap="none" fill>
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
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: RADIUS.pill },
  handle: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  header: { marginRight: -SPACING.md },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
  },
});
