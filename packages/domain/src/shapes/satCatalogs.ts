import { z } from 'zod';

// Names are SAT's official ones. They appear on fiscal documents, so they are not translated.

export const GENERAL_PUBLIC_RFC = 'XAXX010101000';
export const GENERAL_PUBLIC_NAME = 'PUBLICO EN GENERAL';
const FOREIGN_BUYER_RFC = 'XEXX010101000';

export const NO_OBLIGATIONS_REGIME = '616';
export const INCORPORATION_REGIME = '621';
export const SIMPLIFIED_REGIME = '626';
export const NO_FISCAL_EFFECT_USE = 'S01';
export const RETURNS_USE = 'G02';
/** Only a payment complement states it, so no form offers it. */
export const PAYMENTS_USE = 'CP01';

export type PersonType = 'individual' | 'company';
type UseGroup = 'business' | 'returns' | 'personal' | 'any';

interface TaxRegime {
  name: string;
  /** Undefined when the regime admits both types. */
  personType?: PersonType;
  useGroups: UseGroup[];
}

const BUSINESS: UseGroup[] = ['business', 'returns'];
const PERSONAL: UseGroup[] = ['personal'];
const BUSINESS_AND_PERSONAL = [...BUSINESS, ...PERSONAL];

const defineRegime = (name: string, useGroups: UseGroup[], personType?: PersonType): TaxRegime => ({
  name,
  useGroups,
  personType,
});

// prettier-ignore
const TAX_REGIMES: Record<string, TaxRegime> = {
  601: defineRegime('General de Ley Personas Morales', BUSINESS, 'company'),
  603: defineRegime('Personas Morales con Fines no Lucrativos', BUSINESS, 'company'),
  605: defineRegime('Sueldos y Salarios e Ingresos Asimilados a Salarios', PERSONAL, 'individual'),
  606: defineRegime('Arrendamiento', BUSINESS_AND_PERSONAL, 'individual'),
  607: defineRegime('Régimen de Enajenación o Adquisición de Bienes', PERSONAL, 'individual'),
  608: defineRegime('Demás ingresos', PERSONAL, 'individual'),
  610: defineRegime('Residentes en el Extranjero sin Establecimiento Permanente en México', []),
  611: defineRegime('Ingresos por Dividendos (socios y accionistas)', PERSONAL, 'individual'),
  612: defineRegime('Personas Físicas con Actividades Empresariales y Profesionales', BUSINESS_AND_PERSONAL, 'individual'),
  614: defineRegime('Ingresos por intereses', PERSONAL, 'individual'),
  615: defineRegime('Régimen de los ingresos por obtención de premios', PERSONAL, 'individual'),
  616: defineRegime('Sin obligaciones fiscales', ['returns'], 'individual'),
  620: defineRegime('Sociedades Cooperativas de Producción que optan por diferir sus ingresos', BUSINESS, 'company'),
  621: defineRegime('Incorporación Fiscal', BUSINESS, 'individual'),
  622: defineRegime('Actividades Agrícolas, Ganaderas, Silvícolas y Pesqueras', BUSINESS, 'company'),
  624: defineRegime('Coordinados', BUSINESS, 'company'),
  625: defineRegime('Régimen de las Actividades Empresariales con ingresos a través de Plataformas Tecnológicas', BUSINESS_AND_PERSONAL, 'individual'),
  626: defineRegime('Régimen Simplificado de Confianza', BUSINESS),
};

// prettier-ignore
const CFDI_USES: Record<string, { name: string; group: UseGroup }> = {
  G01: { group: 'business', name: 'Adquisición de mercancías' },
  G02: { group: 'returns', name: 'Devoluciones, descuentos o bonificaciones' },
  G03: { group: 'business', name: 'Gastos en general' },
  S01: { group: 'any', name: 'Sin efectos fiscales' },
  I01: { group: 'business', name: 'Construcciones' },
  I02: { group: 'business', name: 'Mobiliario y equipo de oficina por inversiones' },
  I03: { group: 'business', name: 'Equipo de transporte' },
  I04: { group: 'business', name: 'Equipo de cómputo y accesorios' },
  I05: { group: 'business', name: 'Dados, troqueles, moldes, matrices y herramental' },
  I06: { group: 'business', name: 'Comunicaciones telefónicas' },
  I07: { group: 'business', name: 'Comunicaciones satelitales' },
  I08: { group: 'business', name: 'Otra maquinaria y equipo' },
  D01: { group: 'personal', name: 'Honorarios médicos, dentales y gastos hospitalarios' },
  D02: { group: 'personal', name: 'Gastos médicos por incapacidad o discapacidad' },
  D03: { group: 'personal', name: 'Gastos funerales' },
  D04: { group: 'personal', name: 'Donativos' },
  D05: { group: 'personal', name: 'Intereses reales efectivamente pagados por créditos hipotecarios (casa habitación)' },
  D06: { group: 'personal', name: 'Aportaciones voluntarias al SAR' },
  D07: { group: 'personal', name: 'Primas por seguros de gastos médicos' },
  D08: { group: 'personal', name: 'Gastos de transportación escolar obligatoria' },
  D09: { group: 'personal', name: 'Depósitos en cuentas para el ahorro, primas que tengan como base planes de pensiones' },
  D10: { group: 'personal', name: 'Pagos por servicios educativos (colegiaturas)' },
};

export const paymentFormSchema = z.enum(['01', '28', '04', '03', '02', '08', '17']);
export type PaymentForm = z.infer<typeof paymentFormSchema>;

/** The form of a credit note that lowers an unpaid invoice. */
export const FORGIVEN_DEBT_FORM = '15';
/** The form of a deferred (`PPD`) invoice. */
export const UNDEFINED_FORM = '99';
/** Includes the forms that a member cannot choose. */
export type CfdiPaymentForm = PaymentForm | typeof FORGIVEN_DEBT_FORM | typeof UNDEFINED_FORM;

const PAYMENT_FORM_NAMES: Record<CfdiPaymentForm, string> = {
  '01': 'Efectivo',
  '02': 'Cheque nominativo',
  '03': 'Transferencia electrónica de fondos',
  '04': 'Tarjeta de crédito',
  '08': 'Vales de despensa',
  '15': 'Condonación',
  '17': 'Compensación',
  '28': 'Tarjeta de débito',
  '99': 'Por definir',
};

export const formatTaxRegime = (key: string) => `${key} · ${TAX_REGIMES[key]?.name ?? ''}`;
export const formatCfdiUse = (key: string) =>
  `${key} · ${key === PAYMENTS_USE ? 'Pagos' : (CFDI_USES[key]?.name ?? '')}`;
export const formatPaymentForm = (key: CfdiPaymentForm) => `${key} · ${PAYMENT_FORM_NAMES[key]}`;

/** `rfc` is normalized. */
export const getPersonType = (rfc: string): PersonType =>
  rfc.length === 12 ? 'company' : 'individual';

export const isGenericRfc = (rfc: string) => [GENERAL_PUBLIC_RFC, FOREIGN_BUYER_RFC].includes(rfc);

/** Returns every regime when `rfc` is undefined. */
export function getCompatibleRegimes(rfc: string | undefined): string[] {
  if (rfc === undefined) return Object.keys(TAX_REGIMES);
  if (isGenericRfc(rfc)) return [NO_OBLIGATIONS_REGIME];
  return Object.entries(TAX_REGIMES)
    .filter(([, { personType }]) => !personType || personType === getPersonType(rfc))
    .map(([key]) => key);
}

export function getCompatibleUses(taxRegime: string): string[] {
  const useGroups = TAX_REGIMES[taxRegime]?.useGroups;
  if (!useGroups) return [];
  return Object.entries(CFDI_USES)
    .filter(([, { group }]) => group === 'any' || useGroups.includes(group))
    .map(([key]) => key);
}
