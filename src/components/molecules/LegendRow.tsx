import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/themes';

import { ValueRow } from './ValueRow';
import { Column, Row } from '../atoms/Stack';
import { getContentColor, type ContentColor } from '../atoms/Text';

interface LegendRowProps {
  color: ContentColor;
  label: string;
  value: string;
}

/** A ValueRow that starts with the colour of its part in a chart. */
export function LegendRow({ color, label, value }: LegendRowProps) {
  return (
    <Row>
      <View style={[styles.dot, { backgroundColor: getContentColor(usePalette(), color) }]} />
      <Column fill>
        <ValueRow label={label} value={value} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
