import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

/** Long enough for a tapped field to take the focus and switch `isActive` off. */
const REFOCUS_DELAY_MS = 120;

interface HardwareScannerFieldProps {
  /** False while a sheet or another text field needs the focus. */
  isActive: boolean;
  onScan(text: string): void;
}

/** A hidden field that holds the focus, so that a USB or Bluetooth scanner types into it. */
export function HardwareScannerField({ isActive, onScan }: HardwareScannerFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  // `clear()` can lose the race with the next scan, whose text then still begins with this one.
  const submittedText = useRef('');
  const [blurCount, setBlurCount] = useState(0);
  const shouldHoldFocus = useIsFocused() && isActive;

  useEffect(() => {
    if (!shouldHoldFocus) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), REFOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldHoldFocus, blurCount]);

  function handleChange(text: string): void {
    const wasCleared =
      text.length <= submittedText.current.length || !text.startsWith(submittedText.current);
    if (wasCleared) submittedText.current = '';
  }

  function handleSubmit(text: string): void {
    const scannedText = (
      text.startsWith(submittedText.current) ? text.slice(submittedText.current.length) : text
    ).trim();
    submittedText.current = text;
    inputRef.current?.clear();
    if (scannedText && shouldHoldFocus) onScan(scannedText);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('common.hardwareScanner')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={handleChange}
      onSubmitEditing={(event) => handleSubmit(event.nativeEvent.text)}
      onBlur={() => setBlurCount((count) => count + 1)}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
