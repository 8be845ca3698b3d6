import type { SaleLine } from '@marchante/domain';
import type { TFunction } from 'i18next';

/** A deposit or a commission is stored under its product's name, and shown as `Envase de Refresco`. */
export function getSaleLineName(t: TFunction, { kind, name }: Pick<SaleLine, 'kind' | 'name'>) {
  return kind === 'deposit' || kind === 'commission' ? t(`pricing.ticket.${kind}`, { name }) : name;
}
