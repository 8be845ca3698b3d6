import type { TicketRow } from '@marchante/domain';
import { Fragment } from 'react';

import { Card } from '@/components/atoms/Card';
import { DashedDivider } from '@/components/atoms/DashedDivider';
import { Section } from '@/components/molecules/Section';
import { ValueRow } from '@/components/molecules/ValueRow';

export function CashCard({ title, rows }: { title: string; rows: TicketRow[] }) {
  return (
    <Card>
      <Section title={title} />
      {rows.map((row) => (
        <Fragment key={row.label}>
          {row.isTotal && <DashedDivider />}
          <ValueRow {...row} />
        </Fragment>
      ))}
    </Card>
  );
}
