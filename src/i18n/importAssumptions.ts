import {
  ASSUMPTION_KINDS,
  groupBy,
  taxRateSchema,
  type Assumption,
  type AssumptionKind,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

export interface AssumptionGroup {
  kind: AssumptionKind;
  assumptions: Assumption[];
}

/** One group per kind, in the review's order. */
export function groupAssumptions(assumptions: readonly Assumption[]): AssumptionGroup[] {
  const assumptionsByKind = groupBy(assumptions, ({ kind }) => kind);
  return ASSUMPTION_KINDS.map((kind) => ({
    kind,
    assumptions: assumptionsByKind.get(kind) ?? [],
  })).filter((group) => group.assumptions.length > 0);
}

/** Tells the user which cell was doubtful. Undefined when the group's title is sufficient. */
export function describeAssumption(
  t: TFunction,
  { kind, field, value, otherName }: Assumption,
): string | undefined {
  const taxRate = kind === 'missing_tax_rate' && taxRateSchema.safeParse(value).data;
  if (taxRate)
    return t('importExport.import.suggestedRate', { rate: t(`catalog.taxRates.${taxRate}`) });
  const label = field && t(`importExport.fields.${field}`);
  const cell = [label, value && t('importExport.import.quotedValue', { value })];
  const parts = [
    kind !== 'extra_cells' && cell.filter(Boolean).join(': '),
    otherName && t('importExport.import.codeOwner', { name: otherName }),
  ];
  return parts.filter(Boolean).join(' · ') || undefined;
}
