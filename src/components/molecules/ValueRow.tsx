import { StyleSheet } from 'react-native';

import { Row } from '../atoms/Stack';
import { Text, type ContentColor } from '../atoms/Text';

interface ValueRowProps {
  label: string;
  value?: string;
  isTotal?: boolean;
  valueColor?: ContentColor;
}

export function ValueRow({ label, value, isTotal, valueColor }: ValueRowProps) {
  return (
    <Row gap="md" align="flex-start" accessible aria-label={value ? `${label}: ${value}` : label}>
      <Text variant={isTotal ? 'button' : 'body'} color={isTotal ? 'default' : 'secondary'} fill>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'button' : 'bodyStrong'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '60%', flexShrink: 0 } });
