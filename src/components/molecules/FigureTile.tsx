import { StyleSheet } from 'react-native';

import { Card } from '../atoms/Card';
import { Text, type ContentColor } from '../atoms/Text';

interface FigureTileProps {
  label: string;
  value: string;
  color?: ContentColor;
}

/** One labelled figure. Tiles share the width of a Row. */
export function FigureTile({ label, value, color }: FigureTileProps) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, alignSelf: 'stretch', justifyContent: 'space-between', padding: 14 },
});
