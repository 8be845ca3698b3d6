import type { Choice } from './choice';
import { Button } from '../atoms/Button';
import { Row } from '../atoms/Stack';

interface PresetKeysProps<Value> {
  choices: readonly Choice<Value>[];
  onSelect(value: Value): void;
}

/** One-tap values above a Keypad. */
export function PresetKeys<Value>({ choices, onSelect }: PresetKeysProps<Value>) {
  return (
    <Row align="stretch">
      {choices.map(({ label, value }) => (
        <Button
          key={label}
          fill
          variant="secondary"
          label={label}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}
