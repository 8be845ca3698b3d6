import type { AccessDenial } from './access/accessRule';
import type { AccountErrorCode } from './account';
import type { BillingErrorCode } from './billing';
import type { CartErrorCode } from './cart';
import type { CatalogErrorCode } from './catalog';
import type { CustomerErrorCode } from './customers';
import type { InventoryErrorCode } from './inventory';
import type { InvoiceErrorCode } from './invoices';
import type { PurchasingErrorCode } from './purchasing';
import type { SaleErrorCode } from './sales';
import type { ShiftErrorCode } from './shifts';
import type { StorefrontErrorCode } from './storefront';
import type { TerminalErrorCode } from './terminals';

export type CommonErrorCode =
  | AccessDenial
  | 'unknown'
  | 'offline'
  | 'timeout'
  | 'server_unreachable'
  | 'session_expired'
  | 'storage_failed'
  | 'invalid_input'
  | 'invalid_item'
  | 'item_too_large'
  | 'unsupported_schema_version'
  | 'phone_not_registered'
  | 'duplicate_id'
  | 'not_found'
  | 'rate_limited'
  | 'provider_unavailable';

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | BillingErrorCode
  | CartErrorCode
  | CatalogErrorCode
  | CustomerErrorCode
  | InventoryErrorCode
  | InvoiceErrorCode
  | PurchasingErrorCode
  | SaleErrorCode
  | ShiftErrorCode
  | StorefrontErrorCode
  | TerminalErrorCode;

export type ErrorParameters = Record<string, string | number>;

/** An expected failure. The app shows the translation of `code`, interpolated with `parameters`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, options: { parameters?: ErrorParameters; cause?: unknown } = {}) {
    super(options.parameters ? `${code} ${JSON.stringify(options.parameters)}` : code, {
      cause: options.cause,
    });
    this.name = 'AppError';
    this.code = code;
    this.parameters = options.parameters ?? {};
  }
}

export const getErrorCode = (error: unknown): ErrorCode =>
  error instanceof AppError ? error.code : 'unknown';
