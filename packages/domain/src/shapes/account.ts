import { z } from 'zod';

import type { ItemSummary } from './item';
import { cashRoundingSchema } from './payments';
import type { Permission, Role } from '../access/permissions';
import type { Plan } from '../access/plans';
import type { AccessDenial } from '../core/errorCodes';
import { allowBlank, nameSchema, noteSchema, rfcSchema } from '../core/fieldSchemas';
import { isValidTimezone } from '../core/time';

/** The digit counts of a scale's EAN-13 label. The item code fills the digits between prefix and value. */
const scaleLabelLayoutSchema = z.object({
  prefixLength: z.int().min(1).max(4),
  valueLength: z.int().min(4).max(6),
  valueType: z.enum(['weight', 'price']),
});
export type ScaleLabelLayout = z.infer<typeof scaleLabelLayoutSchema>;

/** The profile fields that the owner edits. */
export const storeProfileDetailsSchema = z.object({
  name: nameSchema,
  rfc: allowBlank(rfcSchema),
  timezone: z.string().max(64).refine(isValidTimezone, 'invalid_timezone'),
  receiptFooter: noteSchema,
  paperWidthMm: z.literal([58, 80]),
  scaleLabelLayout: scaleLabelLayoutSchema,
  cashRounding: cashRoundingSchema,
  acceptsVouchers: z.boolean(),
});
export type StoreProfileDetails = z.infer<typeof storeProfileDetailsSchema>;

/** The id of the only document in `profile`. */
export const PROFILE_ID = 'current';

export interface StoreProfile extends StoreProfileDetails {
  ownerId: string;
  plan: Plan;
  /** The slug stays when the storefront is unpublished, so that a shared link works again later. */
  storefront: { isEnabled: boolean; slug: string; phoneNumber: string | null } | null;
  /** The paired Point terminal. The access token is in a server-only document. */
  terminal: { terminalId: string | null } | null;
  /** The invoice issuer. The seal key is in a server-only document. */
  issuer: {
    rfc: string;
    legalName: string;
    taxRegime: string;
    zip: string;
    series: string;
    certificateNumber: string;
    certificateExpiresAtMs: number;
  } | null;
}

/** Keyed by Firebase Auth user id. */
export interface Member {
  displayName: string;
  role: Role;
  permissions: Permission[];
  active: boolean;
  /** Read rules refuse a token with any other value. */
  claimsVersion: number;
  /** A session with a lower `claimsVersion` was closed by the owner. */
  minClaimsVersion: number;
  /** Until when a deactivated member may upload. */
  uploadDeadlineMs: number | null;
}

export interface Invite {
  code: string;
  /** The member whom the code signs in. Redemption creates that member when they do not exist yet. */
  memberId: string;
  displayName: string;
  role: Role;
  expiresAtMs: number;
  usedBy: string | null;
}

export interface Phone {
  /** The prefix of this phone's receipt numbers. */
  letter: string;
  memberIds: string[];
}

export type ReviewReason =
  | AccessDenial
  | 'time_corrected'
  | 'rejected_with_cash'
  | 'void_cash_mismatch'
  | 'expected_cash_mismatch'
  | 'over_credit_limit'
  | 'payment_over_balance'
  | 'store_credit_exceeded'
  | 'layaway_overpaid'
  | 'missing_customer'
  | 'shift_closed'
  | 'missing_shift'
  | 'missing_product'
  | 'price_mismatch'
  | 'promotion_mismatch'
  | 'factor_mismatch'
  | 'discount_not_permitted'
  | 'terminal_charge_mismatch';

/** Keyed by outbox item id. The flag of a rejected item is keyed by `getOriginalId`. */
export interface ReviewFlag {
  itemType: string;
  entityId: string;
  memberId: string;
  reasons: ReviewReason[];
  summary: ItemSummary;
  isResolved: boolean;
}

export interface AccountDocuments {
  profile: StoreProfile;
  members: Member;
  invites: Invite;
  phones: Phone;
  reviewFlags: ReviewFlag;
}
