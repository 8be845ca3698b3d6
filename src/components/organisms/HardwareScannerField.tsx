import { splitMultiplier } from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';

import { scannerInput } from '../scanner/scannerInput';
import { isTabKey, useFocusedFieldCount } from '../scanner/useScanFilter';
import { useScanHandler } from '../scanner/useScanHandler';

/** Long enough for a tapped field to take the focus. */
const REFOCUS_DELAY_MS = 120;

/**
 * Gives `onScan` every scan of a USB or Bluetooth scanner while its screen is focused, also under a sheet. It is
 * a hidden field that holds the focus whenever no visible one does, since Enter would press a focused button.
 */
export function HardwareScannerField({ onScan }: { onScan(text: string): void }) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const fieldText = useRef('');
  // `clear()` can lose the race with the next scan, so the keys since the last scan are kept apart from the text.
  const pendingKeys = useRef('');
  const focusTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isScreenFocused = useIsFocused();
  const shouldHoldFocus = useFocusedFieldCount((count) => isScreenFocused && count === 0);
  useScanHandler(onScan, isScreenFocused);

  const scheduleFocus = useCallback(() => {
    clearTimeout(focusTimer.current);
    if (shouldHoldFocus)
      focusTimer.current = setTimeout(() => inputRef.current?.focus(), REFOCUS_DELAY_MS);
  }, [shouldHoldFocus]);

  useEffect(() => {
    scheduleFocus();
    return () => clearTimeout(focusTimer.current);
  }, [scheduleFocus]);

  function removeKeys(): void {
    pendingKeys.current = '';
    inputRef.current?.clear();
  }

  /** Also submits a code that is too short or too slow to count as a scan by itself. */
  function submitKeys(): void {
    if (scannerInput.endSequence()) return;
    const text = pendingKeys.current;
    removeKeys();
    scannerInput.submitScan(text);
  }

  function handleChange(text: string): void {
    const wasCleared =
      text.length <= fieldText.current.length || !text.startsWith(fieldText.current);
    const keys = wasCleared ? text : text.slice(fieldText.current.length);
    fieldText.current = text;
    pendingKeys.current += keys;
    scannerInput.addKeys(keys, inputRef, { isHidden: true, removeKeys });

    const { multiplier, rest } = splitMultiplier(pendingKeys.current);
    if (multiplier && !rest) submitKeys();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isTabKey(event) || !pendingKeys.current) return;
    event.preventDefault();
    submitKeys();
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
      onKeyPress={handleKeyPress}
      onSubmitEditing={submitKeys}
      onBlur={scheduleFocus}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
