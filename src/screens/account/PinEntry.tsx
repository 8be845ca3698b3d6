import { PIN_LENGTH } from '@marchante/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinEntryProps {
  /** Shown above the title, such as an avatar. */
  figure: ReactNode;
  title: string;
  hint?: string;
  /** Replaces the hint until the next digit is typed. */
  error?: string;
  disabled?: boolean;
  onComplete(pin: string): void;
}

export function PinEntry({ figure, title, hint, error, disabled, onComplete }: PinEntryProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [pin, setPin] = useState('');
  const height = useIsShortScreen() ? 56 : 68;
  const keyStyle = [styles.key, { height }];
  const visibleError = pin === '' ? error : undefined;

  function appendDigit(digit: string): void {
    const nextPin = pin + digit;
    const isComplete = nextPin.length === PIN_LENGTH;
    setPin(isComplete ? '' : nextPin);
    if (isComplete) onComplete(nextPin);
  }

  const renderDigit = (digit: string) => (
    <Touchable
      // The last digit replaces the screen.
      isRepeatable={pin.length < PIN_LENGTH - 1}
      key={digit}
      aria-label={digit}
      disabled={disabled}
      onPress={() => appendDigit(digit)}
      style={[keyStyle, { backgroundColor: palette.surface, borderColor: palette.border }]}
    >
      <Text variant="figure">{digit}</Text>
    </Touchable>
  );

  return (
    <Column align="center" justify="center" style={styles.entry}>
      {figure}
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Row
        gap="lg"
        accessible
        aria-label={t('account.pin.progress', { typed: pin.length, total: PIN_LENGTH })}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { borderColor: visibleError ? palette.tones.danger.text : palette.primary },
              index < pin.length && { backgroundColor: palette.primary },
            ]}
          />
        ))}
      </Row>
      <Text
        variant="caption"
        align="center"
        color={visibleError ? 'danger' : 'secondary'}
        role={visibleError ? 'alert' : undefined}
        style={styles.message}
      >
        {visibleError ?? hint}
      </Text>
      <Column gap="sm" style={styles.keys}>
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits}>{[...digits].map(renderDigit)}</Row>
        ))}
        <Row>
          <View style={keyStyle} />
          {renderDigit('0')}
          <Touchable
            isRepeatable
            aria-label={t('common.backspace')}
            onPress={() => setPin(pin.slice(0, -1))}
            style={keyStyle}
          >
            <Icon name="backspace-outline" size={26} />
          </Touchable>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1 },
  dot: { width: SPACING.lg, height: SPACING.lg, borderRadius: SPACING.sm, borderWidth: 2 },
  // Two lines, so that the keys stay in place when an error appears.
  message: { minHeight: 36, maxWidth: 300 },
  keys: { width: '100%', maxWidth: 300 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
