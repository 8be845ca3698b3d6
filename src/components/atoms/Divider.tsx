import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { usePalette } from '@/theme/themes';

export function Divider({ isDashed }: { isDashed?: boolean }) {
  const { border } = usePalette();
  if (!isDashed) return <View style={[styles.line, { backgroundColor: border }]} />;
  // iOS cannot draw a dashed border on one side of a view.
  return (
    <Svg height={1} width="100%">
      <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={border} strokeDasharray="4 3" />
    </Svg>
  );
}

const styles = StyleSheet.create({ line: { height: 1 } });
