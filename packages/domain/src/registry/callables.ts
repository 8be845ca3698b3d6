import type { z } from 'zod';

import { accountCallables } from '../account';
import { billingCallables } from '../billing';
import { catalogCallables } from '../catalog/callables';
import { invoiceCallables } from '../invoices';
import { storefrontCallables } from '../storefront';
import { teamCallables } from '../team';
import { terminalCallables } from '../terminals';

/** The contract of every callable function, keyed by its deployed name. */
export const CALLABLES = {
  ...accountCallables,
  ...billingCallables,
  ...catalogCallables,
  ...invoiceCallables,
  ...storefrontCallables,
  ...teamCallables,
  ...terminalCallables,
};

export type CallableName = keyof typeof CALLABLES;
export type CallableInput<Name extends CallableName> = z.input<(typeof CALLABLES)[Name]['input']>;
export type ParsedCallableInput<Name extends CallableName> = z.output<
  (typeof CALLABLES)[Name]['input']
>;
export type CallableOutput<Name extends CallableName> = z.output<
  (typeof CALLABLES)[Name]['output']
>;
