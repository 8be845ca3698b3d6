import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { usePalette } from '@/theme/themes';

import { ListRow } from './ListRow';
import { Touchable } from '../atoms/Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A row of a RowGroup. The whole row is the touch target. */
export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps) {
  const palette = usePalette();
  // Paper's greys make an off switch brighter than an on switch in the dark theme.
  const offColors = { thumbColor: palette.placeholder, trackColor: { false: palette.border } };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={label}
        subtitle={description}
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch value={value} {...(!value && offColors)} />
          </View>
        }
      />
    </Touchable>
  );
}
