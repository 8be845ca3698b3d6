import type { IdentifiedPresentation } from '@marchante/domain';

import { Chip } from '@/components/atoms/Chip';
import { Row } from '@/components/atoms/Stack';

interface PresentationChipsProps {
  presentations: readonly IdentifiedPresentation[];
  selectedId: string | null;
  onSelect(presentation: IdentifiedPresentation): void;
}

export function PresentationChips({ presentations, selectedId, onSelect }: PresentationChipsProps) {
  return (
    <Row wrap gap="md">
      {presentations.map((presentation) => (
        <Chip
          key={presentation.id}
          label={presentation.label}
          isSelected={presentation.id === selectedId}
          onPress={() => onSelect(presentation)}
        />
      ))}
    </Row>
  );
}
