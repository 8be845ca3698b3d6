import { describeSaleLine } from '@marchante/domain';

import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import type { ReturnDraft } from '@/hooks/sales/useReturnDraft';
import { useTranslation } from '@/i18n/useTranslation';

import type { SaleProps } from './SaleLoader';

/** Marks the returned lines that cannot be sold again. Renders nothing when none of them tracks stock. */
export function WastePicker({ sale, draft }: SaleProps & { draft: ReturnDraft }) {
  const { t } = useTranslation();
  const rows = draft.lines.flatMap(({ lineIndex, quantityMilli, isWaste = false }) => {
    const line = sale.lines[lineIndex];
    if (!line?.tracksStock) return [];
    return (
      <SwitchRow
        key={lineIndex}
        label={describeSaleLine({ ...line, quantityMilli })}
        description={t(isWaste ? 'sales.waste.notRestocked' : 'sales.waste.restocked')}
        value={isWaste}
        onChange={(value) => draft.setIsWaste(lineIndex, value)}
      />
    );
  });
  if (rows.length === 0) return null;
  return (
    <Section title={t('sales.waste.title')}>
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}
