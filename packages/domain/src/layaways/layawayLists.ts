import { DAY_MS } from '../core/time';
import type { Layaway } from '../shapes/layaways';

/** Negative once the layaway is overdue. `today` is a business date. */
export const countDaysUntilDue = ({ dueDate }: Pick<Layaway, 'dueDate'>, today: string) =>
  (Date.parse(dueDate) - Date.parse(today)) / DAY_MS;

/** The earliest due date is first. */
export function listOpenLayaways<Entry extends Layaway>(layaways: readonly Entry[]): Entry[] {
  return layaways
    .filter((layaway) => layaway.status === 'open')
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
}

/** The open layaways whose due date is before the business date `today`. The longest overdue is first. */
export const listOverdueLayaways = <Entry extends Layaway>(
  layaways: readonly Entry[],
  today: string,
) => listOpenLayaways(layaways).filter((layaway) => countDaysUntilDue(layaway, today) < 0);

/** The delivered and the cancelled ones. The last to close is first. */
export function listClosedLayaways<Entry extends Layaway>(layaways: readonly Entry[]): Entry[] {
  const getCloseMs = ({ close }: Layaway) => close?.closedAtMs ?? 0;
  return layaways
    .filter((layaway) => layaway.status !== 'open')
    .sort((first, second) => getCloseMs(second) - getCloseMs(first));
}
