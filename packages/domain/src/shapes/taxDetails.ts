import { z } from 'zod';

import type { CustomerTaxDetails } from './customers';
import {
  GENERAL_PUBLIC_NAME,
  getCompatibleRegimes,
  getCompatibleUses,
  getPersonType,
  isGenericRfc,
} from './satCatalogs';
import { rfcSchema, zipSchema } from '../core/fieldSchemas';
import { foldText } from '../core/text';

/** `SA DE CV`, `S. de R.L.`, `A.C.` and the like, at the end of an upper-case name. */
const COMPANY_FORM =
  /[ ,]+(S\.? ?A\.?( ?P\.? ?I\.?| ?B\.?| ?S\.?)?|S\.? DE R\.? ?L\.?|S\.? ?C\.?|A\.? ?C\.?)( DE C\.? ?V\.?)?$/;

/** Replaces what a CFDI attribute cannot hold (`|`, control characters, lone surrogates) and collapses spaces. */
export function normalizeCfdiText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[|\s\p{Cc}\p{Cs}\uFFFD-\uFFFF]+/gu, ' ')
    .trim();
}

const legalNameSchema = z
  .string()
  .transform((text) => normalizeCfdiText(text).toUpperCase())
  .pipe(z.string().min(1, 'required').max(300, 'too_long'));

const taxpayerSchema = z.object({
  rfc: rfcSchema,
  legalName: legalNameSchema,
  taxRegime: z.string().min(1, 'required'),
  zip: zipSchema,
});
export type Taxpayer = z.output<typeof taxpayerSchema>;

/** Refinements also run on a malformed RFC, which must not produce an error on the regime. */
const hasCompatibleRegime = ({ rfc, taxRegime }: Taxpayer) =>
  getCompatibleRegimes(rfcSchema.safeParse(rfc).data).includes(taxRegime);
const REGIME_ISSUE = { path: ['taxRegime'], message: 'incompatible_tax_regime' };

/** SAT's registry holds a company's name without its company form. */
function removeCompanyForm<Details extends Taxpayer>(details: Details): Details {
  return getPersonType(details.rfc) === 'company'
    ? { ...details, legalName: details.legalName.replace(COMPANY_FORM, '') }
    : details;
}

export const customerTaxDetailsSchema = taxpayerSchema
  .extend({ cfdiUse: z.string().min(1, 'required') })
  .refine(hasCompatibleRegime, REGIME_ISSUE)
  .refine(({ taxRegime, cfdiUse }) => getCompatibleUses(taxRegime).includes(cfdiUse), {
    path: ['cfdiUse'],
    message: 'incompatible_cfdi_use',
  })
  .refine(({ legalName }) => foldText(legalName) !== foldText(GENERAL_PUBLIC_NAME), {
    path: ['legalName'],
    message: 'general_public_name',
  })
  .transform(removeCompanyForm);

export const BLANK_TAX_DETAILS: CustomerTaxDetails = {
  rfc: '',
  legalName: '',
  taxRegime: '',
  zip: '',
  cfdiUse: '',
};

export const issuerDetailsSchema = taxpayerSchema
  .extend({
    series: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z\d]{1,10}$/, 'invalid_series'),
  })
  .refine(hasCompatibleRegime, REGIME_ISSUE)
  .refine(({ rfc }) => !isGenericRfc(rfc), { path: ['rfc'], message: 'generic_issuer_rfc' })
  .transform(removeCompanyForm);
export type IssuerDetails = z.output<typeof issuerDetailsSchema>;
