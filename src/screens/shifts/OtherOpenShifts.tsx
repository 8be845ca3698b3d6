import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useOtherOpenShifts } from '@/hooks/shifts/useShifts';
import { useTranslation } from '@/i18n/useTranslation';

import { ShiftRow } from './ShiftRow';

/** Leads the owner to a shift of any day that was left open. Renders nothing when there is none. */
export function OtherOpenShifts() {
  const { t } = useTranslation();
  const shifts = useOtherOpenShifts();
  if (shifts.length === 0) return null;
  return (
    <Section title={t('shifts.otherOpen')}>
      <RowGroup>
        {shifts.map((shift) => (
          <ShiftRow key={shift.id} shift={shift} />
        ))}
      </RowGroup>
    </Section>
  );
}
