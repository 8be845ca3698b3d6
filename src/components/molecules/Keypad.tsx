import { memo } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { createThemedStyles } from '@/theme/themedStyles';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

const BACKSPACE = 'backspace';
const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '.', '0', BACKSPACE];
const MAX_WHOLE_DIGIT_COUNT = 6;

function applyKey(text: string, key: string, decimalCount: number): string {
  if (key === BACKSPACE) return text.slice(0, -1);
  const nextText = `${text}${key}`.replace(/^\./, '0.').replace(/^0(?=\d)/, '');
  const [whole = '', fraction = '', ...rest] = nextText.split('.');
  return whole.length <= MAX_WHOLE_DIGIT_COUNT &&
    fraction.length <= decimalCount &&
    rest.length === 0
    ? nextText
    : text;
}

interface KeypadProps {
  value: string;
  onChange(text: string): void;
  /** 2 for money, 3 for kilograms, 0 for whole numbers. */
  decimalCount: number;
}

/** Drawn in the app, because a paired scanner hides the system keyboard and would type into a text field. */
export const Keypad = memo(function Keypad({ value, onChange, decimalCount }: KeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyStyle = [styles.key, useIsShortScreen() && styles.shortKey];
  return (
    <Row wrap>
      {KEYS.map((key) => (
        <Touchable
          key={key}
          isRepeatable
          aria-label={key === BACKSPACE ? t('common.backspace') : key}
          disabled={key === '.' && decimalCount === 0}
          onPress={() => onChange(applyKey(value, key, decimalCount))}
          style={keyStyle}
        >
          {key === BACKSPACE ? (
            <Icon name="backspace-outline" />
          ) : (
            <Text variant="title">{key}</Text>
          )}
        </Touchable>
      ))}
    </Row>
  );
});

const useStyles = createThemedStyles(({ muted }) => ({
  key: {
    // Three keys fit a row, and four do not.
    flexBasis: '26%',
    flexGrow: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
    backgroundColor: muted,
  },
  shortKey: { minHeight: TOUCH_TARGET_SIZE },
}));
