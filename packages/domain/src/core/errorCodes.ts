// Outcomes store these codes, so a released code is never renamed.

export type AccessDenial = 'member_inactive' | 'permission_denied' | 'plan_required';

type CommonErrorCode =
  | AccessDenial
  | 'unknown'
  | 'offline'
  | 'timeout'
  | 'server_unreachable'
  | 'server_failed'
  | 'item_failed'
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

type AccountErrorCode =
  | 'wrong_credentials'
  | 'email_in_use'
  | 'weak_password'
  | 'recent_sign_in_required'
  | 'store_missing'
  | 'other_store'
  | 'outbox_not_empty'
  | 'invite_not_found'
  | 'invite_expired'
  | 'invite_used'
  | 'invite_for_other_member'
  | 'invite_for_other_phone'
  | 'invite_uploads_closed'
  | 'member_limit_reached'
  | 'member_changed'
  | 'owner_not_editable'
  | 'item_discarded'
  | 'wrong_pin'
  | 'pin_delayed'
  | 'pin_disabled';

type BillingErrorCode =
  'purchase_refused' | 'purchase_pending' | 'purchase_incomplete' | 'payer_email_refused';

type CatalogErrorCode =
  | 'invalid_presentation_count'
  | 'barcode_in_use'
  | 'photo_failed'
  | 'file_too_large'
  | 'file_too_many_rows'
  | 'file_empty'
  | 'file_unreadable'
  | 'file_several_tables'
  | 'file_unclosed_quote';

type CheckoutErrorCode =
  'cart_full' | 'held_carts_full' | 'credit_limit_exceeded' | 'charge_unresolved';

type CustomerErrorCode =
  | 'customer_has_balance'
  | 'opening_balance_changed'
  | 'payment_exceeds_balance'
  | 'store_credit_exceeded'
  | 'payment_already_voided';

type InventoryErrorCode =
  | 'floor_plan_exists'
  | 'zones_overlap'
  | 'zone_deleted'
  | 'count_expired'
  | 'count_too_long'
  | 'count_quantity_too_large';

export type SaleInvoicingError = 'sale_not_invoiceable' | 'sale_already_invoiced';

type InvoiceErrorCode =
  | SaleInvoicingError
  | 'return_already_credited'
  | 'invoice_has_related_documents'
  | 'original_invoice_cancelled'
  | 'issuer_missing'
  | 'invoice_status_changed'
  | 'invalid_invoice_period'
  | 'nothing_to_invoice'
  | 'too_many_sales'
  | 'tax_rate_missing'
  | 'too_many_unlisted_items'
  | 'invoice_too_large'
  | 'invoice_outdated'
  | 'invoice_internal_error'
  | 'issuer_changed'
  | 'stamp_not_listed'
  | 'invoice_not_cancellable'
  | 'cancellation_limit_reached'
  | 'cancellation_unconfirmed'
  | 'cancellation_rejected'
  | 'replacement_not_stamped'
  | 'seal_missing'
  | 'seal_file_too_large'
  | 'invalid_seal_certificate'
  | 'invalid_seal_key'
  | 'wrong_seal_password'
  | 'seal_key_mismatch'
  | 'seal_rfc_mismatch'
  | 'seal_is_efirma'
  | 'seal_not_valid_now';

type LayawayErrorCode =
  'layaway_already_delivered' | 'layaway_already_cancelled' | 'layaway_unpaid';

type PrintingErrorCode =
  | 'bluetooth_denied'
  | 'bluetooth_off'
  | 'bluetooth_unsupported'
  | 'printer_unreachable'
  | 'printer_unsupported';

type PurchasingErrorCode =
  | 'order_already_received'
  | 'order_already_received_payment_kept'
  | 'paid_order_already_received'
  | 'order_not_editable'
  | 'order_line_too_large'
  | 'payment_exceeds_debt'
  | 'receipt_already_reversed'
  | 'order_link_failed';

type SaleErrorCode =
  | 'discount_over_total'
  | 'payments_mismatch'
  | 'customer_required'
  | 'sale_already_voided'
  | 'return_over_quantity'
  | 'refund_mismatch'
  | 'refund_changed'
  | 'shift_required';

type ShiftErrorCode =
  | 'shift_of_other_member'
  | 'shift_already_closed'
  | 'cash_amount_required'
  | 'cash_movement_already_voided';

type TerminalErrorCode =
  | 'terminal_account_missing'
  | 'terminal_not_selected'
  | 'terminal_setup_refused'
  | 'charge_in_progress'
  | 'charge_not_usable'
  | 'refund_not_owed'
  | 'refund_refused';

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | BillingErrorCode
  | CheckoutErrorCode
  | CatalogErrorCode
  | CustomerErrorCode
  | InventoryErrorCode
  | InvoiceErrorCode
  | LayawayErrorCode
  | PrintingErrorCode
  | PurchasingErrorCode
  | SaleErrorCode
  | ShiftErrorCode
  | TerminalErrorCode;
