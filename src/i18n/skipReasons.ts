import type { SkippedRow } from '@marchante/domain';
import type { TFunction } from 'i18next';

/** Tells the user why an import leaves a row out, and how to fix it. */
export function getSkipMessage(
  t: TFunction,
  { reason, field, value, otherRow, otherName }: SkippedRow,
): string {
  return t(`importExport.skipReasons.${reason}`, {
    field: field && t(`importExport.fields.${field}`),
    value,
    otherRow,
    otherName,
  });
}
