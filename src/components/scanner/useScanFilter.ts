import { useEffect, useLayoutEffect, useRef } from 'react';
import type { TextInputKeyPressEvent, TextInputProps } from 'react-native';
import { create } from 'zustand';

import { scannerInput } from './scannerInput';

/** How many visible text fields have the focus. HardwareScannerField takes it only at 0. */
export const useFocusedFieldCount = create(() => 0);

export const isTabKey = ({ nativeEvent: { key } }: TextInputKeyPressEvent) =>
  key === 'Tab' || key === '\t';

/** Returns the one character that `text` has more than `previousText`, wherever the cursor was. */
function findInsertedKey(previousText: string, text: string): string | undefined {
  if (text.length !== previousText.length + 1) return undefined;
  let index = 0;
  while (index < previousText.length && text[index] === previousText[index]) index++;
  return text[index];
}

type FieldProps = Pick<TextInputProps, 'value' | 'onChangeText' | 'onSubmitEditing'>;

/** Returns the TextInput props that take a hardware scan out of a visible field, and give it to the scan handler. */
export function useScanFilter(
  { value = '', onChangeText, onSubmitEditing }: FieldProps,
  isFocused: boolean,
): TextInputProps {
  // Several keys can arrive before `value` follows.
  const latestText = useRef(value);
  useLayoutEffect(() => {
    latestText.current = value;
  }, [value]);

  useEffect(() => {
    if (!isFocused) return undefined;
    useFocusedFieldCount.setState((count) => count + 1, true);
    return () => useFocusedFieldCount.setState((count) => count - 1, true);
  }, [isFocused]);

  function changeText(text: string): void {
    latestText.current = text;
    onChangeText?.(text);
  }

  return {
    onChangeText(text) {
      const previousText = latestText.current;
      const key = findInsertedKey(previousText, text);
      const removeKeys = () => changeText(previousText);
      if (key) scannerInput.addKeys(key, latestText, { isHidden: false, removeKeys });
      else scannerInput.discardKeys();
      changeText(text);
    },
    onKeyPress(event) {
      if (isTabKey(event) && scannerInput.endSequence()) event.preventDefault();
    },
    onSubmitEditing(event) {
      if (!scannerInput.endSequence()) onSubmitEditing?.(event);
    },
  };
}
