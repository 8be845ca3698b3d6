import { StyleSheet, View } from 'react-native';
import { Checkbox, RadioButton } from 'react-native-paper';

interface SelectionMarkProps {
  type: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** Decorative: the Touchable around it takes the press, and carries the role and the state. */
export function SelectionMark({ type, isSelected }: SelectionMarkProps) {
  const status = isSelected ? 'checked' : 'unchecked';
  // Paper's iOS variants draw nothing while they are unchecked.
  return (
    <View aria-hidden style={styles.mark}>
      {type === 'radio' ? (
        <RadioButton.Android value="" status={status} />
      ) : (
        <Checkbox.Android status={status} />
      )}
    </View>
  );
}

// The margin cancels the padding of Paper's own touch target.
const styles = StyleSheet.create({ mark: { margin: -6, pointerEvents: 'none' } });
