import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useTranslation } from '@/i18n/useTranslation';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Button } from '../atoms/Button';
import { Card } from '../atoms/Card';
import { Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useKeyboardDismissOnMount } from '../keyboard';
import { useModalLevel } from '../modalStack';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  useKeyboardDismissOnMount();
  useModalLevel();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onAnswer(false)}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.modal}
      >
        <Card role="alertdialog" aria-label={title} style={styles.card}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <ScrollView style={styles.message}>
            <Text color="secondary">{message}</Text>
          </ScrollView>
          <Row wrap style={styles.actions}>
            <View style={styles.action}>
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onAnswer(false)}
              />
            </View>
            <View style={styles.action}>
              <Button
                size="regular"
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => onAnswer(true)}
              />
            </View>
          </Row>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '92%',
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
  },
  message: { flexGrow: 0 },
  card: { flexShrink: 1, padding: SPACING.lg + SPACING.xs, borderRadius: RADIUS.pill },
  // The buttons stack when their labels do not fit side by side.
  action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  actions: { marginTop: SPACING.md },
});
