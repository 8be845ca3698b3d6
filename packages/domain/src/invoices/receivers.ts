import type { CustomerTaxDetails } from '../shapes/customers';
import type { InvoiceContent, RelatedContent } from '../shapes/invoices';
import {
  GENERAL_PUBLIC_NAME,
  GENERAL_PUBLIC_RFC,
  getCompatibleUses,
  isGenericRfc,
  NO_FISCAL_EFFECT_USE,
  NO_OBLIGATIONS_REGIME,
  PAYMENTS_USE,
  RETURNS_USE,
} from '../shapes/satCatalogs';
import type { Taxpayer } from '../shapes/taxDetails';

export const getReceiverRfc = (content: InvoiceContent) =>
  content.kind === 'global' ? GENERAL_PUBLIC_RFC : content.receiver.rfc;

export const getGeneralPublic = ({ zip }: Pick<Taxpayer, 'zip'>): CustomerTaxDetails => ({
  rfc: GENERAL_PUBLIC_RFC,
  legalName: GENERAL_PUBLIC_NAME,
  taxRegime: NO_OBLIGATIONS_REGIME,
  zip,
  cfdiUse: NO_FISCAL_EFFECT_USE,
});

/** SAT requires the issuer's ZIP with a generic RFC. */
export const getDeclaredReceiver = (receiver: CustomerTaxDetails, issuer: Taxpayer) =>
  isGenericRfc(receiver.rfc) ? { ...receiver, zip: issuer.zip } : receiver;

/** Returns an invoice's `receiver` with the use that its credit notes or complements state. */
export function getRelatedReceiver(
  receiver: CustomerTaxDetails,
  kind: RelatedContent['kind'],
): CustomerTaxDetails {
  if (kind === 'complement') return { ...receiver, cfdiUse: PAYMENTS_USE };
  const admitsReturns = getCompatibleUses(receiver.taxRegime).includes(RETURNS_USE);
  return { ...receiver, cfdiUse: admitsReturns ? RETURNS_USE : NO_FISCAL_EFFECT_USE };
}
