import { Column } from '../atoms/Stack';
import { Text, type ContentColor } from '../atoms/Text';

interface MainFigureProps {
  label?: string;
  value: string;
  unit?: string;
  color?: ContentColor;
}

/** The one amount that matters on a screen. */
export function MainFigure({ label, value, unit, color }: MainFigureProps) {
  return (
    <Column
      gap="none"
      align="center"
      accessible
      aria-label={[label && `${label}:`, value, unit].filter(Boolean).join(' ')}
    >
      {label ? (
        <Text variant="overline" color="secondary">
          {label}
        </Text>
      ) : null}
      <Text variant="display" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
        {unit ? <Text variant="title" color="secondary">{` ${unit}`}</Text> : null}
      </Text>
    </Column>
  );
}
