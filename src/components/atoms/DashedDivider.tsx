import Svg, { Line } from 'react-native-svg';

import { usePalette } from '@/theme/themes';

/** An SVG line, because iOS cannot draw a dashed border on one side of a view. A solid line is Paper's Divider. */
export function DashedDivider() {
  const { border } = usePalette();
  return (
    <Svg height={1} width="100%">
      <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={border} strokeDasharray="4 3" />
    </Svg>
  );
}
