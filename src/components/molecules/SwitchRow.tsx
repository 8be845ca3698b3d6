import { View } from 'react-native';
import { Switch } from 'react-native-paper';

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
            <Switch value={value} />
          </View>
        }
      />
    </Touchable>
  );
}
