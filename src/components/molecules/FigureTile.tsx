import { StyleSheet } from 'react-native';

import { Card } from '../atoms/Card';
import { Text, type ContentColor } from '../atoms/Text';

interface FigureTileProps {
  label: string;
  value: string;
  color?: ContentColor;
}

/** One labelled figure. Two tiles share a `<Row wrap>`, and stack when a figure needs more than half of it. */
export function FigureTile({ label, value, color }: FigureTileProps) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="title" color={color}>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '47%',
    gap: 0,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    padding: 14,
  },
});
