import { ChipBar } from '@/components/molecules/ChipBar';

/** Texts that fill a field in one tap. */
export function SuggestionChips({
  texts,
  onSelect,
}: {
  texts: string[];
  onSelect(text: string): void;
}) {
  if (texts.length === 0) return null;
  return (
    <ChipBar
      choices={texts.map((text) => ({ value: text, label: text }))}
      value=""
      onChange={onSelect}
    />
  );
}
