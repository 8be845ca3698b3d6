import { formatMoney } from '@marchante/domain';

import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { MainFigure } from '@/components/molecules/MainFigure';

interface AmountOutcomeProps {
  amountCents: number;
  /** What confirming the amount would do, or why it is refused. */
  outcome: string;
  isRefused: boolean;
}

/** The amount above a keypad, with its outcome announced as it is typed. */
export function AmountOutcome({ amountCents, outcome, isRefused }: AmountOutcomeProps) {
  return (
    <Column gap="none">
      <MainFigure value={formatMoney(amountCents)} />
      <Text
        variant="captionStrong"
        color={isRefused ? 'danger' : 'secondary'}
        align="center"
        aria-live="polite"
      >
        {outcome}
      </Text>
    </Column>
  );
}
