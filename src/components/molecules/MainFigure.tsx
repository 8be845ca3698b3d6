import { StyleSheet } from 'react-native';

import { Column, Row } from '../atoms/Stack';
import { Text, type ContentColor } from '../atoms/Text';

/** `$999,999.99`, the longest amount that fits a 360 dp screen in the display size. */
const MAX_DISPLAY_LENGTH = 11;

export const getFigureVariant = (value: string) =>
  value.length > MAX_DISPLAY_LENGTH ? 'figure' : 'display';

interface MainFigureProps {
  label?: string;
  value: string;
  unit?: string;
  color?: ContentColor;
}

/** The one amount that matters on a screen. */
export function MainFigure({ label, value, unit, color }: MainFigureProps) {
  const figure = (
    <Text variant={getFigureVariant(value)} color={color}>
      {value}
    </Text>
  );
  return (
    <Column
      gap="none"
      align="center"
      accessible
      aria-label={[label && `${label}:`, value, unit].filter(Boolean).join(' ')}
    >
      {label ? (
        <Text variant="overline" color="secondary" align="center">
          {label}
        </Text>
      ) : null}
      {unit ? (
        <Row wrap align="baseline" justify="center" style={styles.figure}>
          {figure}
          <Text variant="title" color="secondary">
            {unit}
          </Text>
        </Row>
      ) : (
        figure
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { alignSelf: 'stretch', rowGap: 0 } });
