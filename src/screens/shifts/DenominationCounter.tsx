import {
  DENOMINATIONS,
  formatMoney,
  groupBy,
  ONE_UNIT,
  type Denomination,
} from '@marchante/domain';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Stepper } from '@/components/molecules/Stepper';
import { QuantitySheet } from '@/components/organisms/KeypadSheet';
import { useTranslation } from '@/i18n/useTranslation';

const DENOMINATIONS_BY_KIND = [...groupBy(DENOMINATIONS, (denomination) => denomination.kind)];

const KIND_TILES = {
  bill: { icon: 'cash', tone: 'success' },
  coin: { icon: 'circle-multiple-outline', tone: 'warning' },
} as const;

const formatValue = ({ valueCents }: Denomination) => formatMoney(valueCents).replace('.00', '');

interface DenominationCounterProps {
  /** By denomination id. */
  counts: Record<string, number>;
  onChange(counts: Record<string, number>): void;
}

export function DenominationCounter({ counts, onChange }: DenominationCounterProps) {
  const { t } = useTranslation();
  const [editedDenomination, setEditedDenomination] = useState<Denomination>();

  const getName = (denomination: Denomination) =>
    t(`shifts.count.${denomination.kind}Of`, { value: formatValue(denomination) });

  function setCount({ id }: Denomination, count: number): void {
    setEditedDenomination(undefined);
    onChange({ ...counts, [id]: Math.max(count, 0) });
  }

  return (
    <>
      {DENOMINATIONS_BY_KIND.map(([kind, denominations]) => (
        <Section key={kind} title={t(`shifts.count.${kind}`)}>
          <RowGroup>
            {denominations.map((denomination) => {
              const count = counts[denomination.id] ?? 0;
              return (
                <ListRow
                  key={denomination.id}
                  leading={<IconTile {...KIND_TILES[kind]} />}
                  title={formatValue(denomination)}
                  subtitle={count > 0 ? formatMoney(count * denomination.valueCents) : undefined}
                  trailing={
                    <Stepper
                      label={getName(denomination)}
                      value={String(count)}
                      onStep={(step) => setCount(denomination, count + step)}
                      onPressValue={() => setEditedDenomination(denomination)}
                    />
                  }
                />
              );
            })}
          </RowGroup>
        </Section>
      ))}
      {editedDenomination && (
        <QuantitySheet
          allowsZero
          unit="piece"
          title={t('shifts.count.howMany', { name: getName(editedDenomination) })}
          confirmLabel={t('common.done')}
          onConfirm={(countMilli) => setCount(editedDenomination, countMilli / ONE_UNIT)}
          onClose={() => setEditedDenomination(undefined)}
        />
      )}
    </>
  );
}
