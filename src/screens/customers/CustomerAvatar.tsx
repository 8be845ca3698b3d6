import { getHashBucket } from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { usePalette } from '@/theme/themes';
import type { Tone } from '@/theme/tokens';

const TONES: Tone[] = ['accent', 'info', 'success', 'warning'];

/** The first letters of the first and last words: `Fonda del Mercado` gives `FM`. */
function getInitials(name: string): string {
  const letters = name.split(/\s+/).map((word) => [...word][0]);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function CustomerAvatar({ name }: { name: string }) {
  const tone = TONES[getHashBucket(name, TONES.length)] ?? 'accent';
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.avatar, { backgroundColor }]}
    >
      <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ avatar: { width: 40, height: 40, borderRadius: 20 } });
