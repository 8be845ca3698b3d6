import { z } from 'zod';

import { listColumnAssumptions, omitFields } from './columnAssumptions';
import type { ImportField } from './importColumns';
import type { ImportReview, PlanningOptions } from './importPlan';
import { createRowReaders, MAX_NAME_LENGTH, type ImportInput, type RowReader } from './RowReader';
import { isTotalLabel, type SkippedRow } from './skippedRow';
import { createStageListener, forEachInSlices, ignoreSlice } from './slices';
import { groupBy } from '../core/arrays';
import { hasChangedFields } from '../core/changedFields';
import { deriveUnusedId } from '../core/derivedId';
import { phoneNumberSchema } from '../core/fieldSchemas';
import { getNameKey } from '../core/text';
import { priceSchema, type Cents } from '../core/units';
import { buildCustomerDraft } from '../customers/customerForm';
import { customerDetailsSchema } from '../customers/customerItems';
import type { StoreDocument } from '../documents/types';
import { customerTaxDetailsSchema } from '../shapes/taxDetails';

type Customer = StoreDocument<'customers'>;

const READING_END_RATIO = 0.3;

export interface CustomerImportContext {
  /** Every customer of the store, archived ones included. */
  customers: readonly Customer[];
  /** The fields that the member's permissions or the store's plan do not allow. Their columns are not read. */
  lockedFields: readonly ImportField[];
  /** Undefined for a customer who has never had a movement. */
  getBalance(customer: Customer): Cents | undefined;
}

/** What an import can change about a customer. */
export const customerStateSchema = customerDetailsSchema.extend({
  creditLimitCents: priceSchema,
  openingBalanceCents: priceSchema,
  isArchived: z.boolean(),
});
export type CustomerState = z.infer<typeof customerStateSchema>;

export interface PlannedCustomer {
  row: number;
  customerId: string;
  /** Undefined for a new customer. */
  before: CustomerState | undefined;
  after: CustomerState;
}

export interface CustomerImportPlan extends ImportReview {
  customers: PlannedCustomer[];
}

/** `customer` is undefined for a new one. */
export function getCustomerState(customer: Customer | undefined): CustomerState {
  const { priceListId: _priceListId, ...draft } = buildCustomerDraft(customer);
  return { ...draft, isArchived: customer?.isArchived ?? false };
}

export const isCustomerChanged = ({ before, after }: PlannedCustomer) =>
  !before || hasChangedFields(before, after);

/** An invoice needs all five fields, so a part of them is not kept. */
function readTaxDetails(reader: RowReader) {
  const rfc = reader.getText('rfc');
  if (!rfc) return undefined;
  // `601 - General de Ley Personas Morales`.
  const readKey = (field: 'taxRegime' | 'cfdiUse') =>
    reader.getText(field)?.toUpperCase().split(/[ -]/)[0] ?? '';
  const result = customerTaxDetailsSchema.safeParse({
    rfc,
    legalName: reader.getText('legalName') ?? '',
    taxRegime: readKey('taxRegime'),
    zip: reader.readCode('zip')?.replace(/^\d{4}$/, '0$&') ?? '',
    cfdiUse: readKey('cfdiUse'),
  });
  return result.data ?? reader.addAssumption('omitted_value', 'rfc');
}

function readCustomer(reader: RowReader) {
  const fullName = [reader.getText('name'), reader.getText('lastName')].filter(Boolean).join(' ');
  return {
    reader,
    name: reader.readText('name', MAX_NAME_LENGTH, fullName) ?? '',
    phoneNumber: reader.readValue('phoneNumber', phoneNumberSchema, reader.readCode('phoneNumber')),
  };
}

type ImportedCustomer = ReturnType<typeof readCustomer>;

/**
 * Pairs rows with customers by name. Relatives share a phone, so a number only distinguishes customers with the same
 * name, and two different numbers are two people.
 */
function matchCustomers(rows: ImportedCustomer[], customers: readonly Customer[]) {
  const customersByName = groupBy(
    [...customers].sort((first, second) => Number(first.isArchived) - Number(second.isArchived)),
    ({ name }) => getNameKey(name),
  );
  const matches = new Map<ImportedCustomer, Customer>();
  const matchedIds = new Set<string>();
  const conditions: ((row: ImportedCustomer, customer: Customer) => boolean)[] = [
    (row, customer) => (row.phoneNumber ?? null) === customer.phoneNumber,
    (row, customer) => !row.phoneNumber || !customer.phoneNumber,
  ];
  for (const isMatch of conditions)
    for (const row of rows.filter((other) => !matches.has(other))) {
      const customer = customersByName
        .get(getNameKey(row.name))
        ?.find((other) => !matchedIds.has(other.id) && isMatch(row, other));
      if (!customer) continue;
      matches.set(row, customer);
      matchedIds.add(customer.id);
    }
  return matches;
}

/** A file's debt opens an account, and never alters one that is in use. An undone import leaves both amounts at 0. */
function planOpeningBalance(
  reader: RowReader,
  current: Customer | undefined,
  balanceCents: Cents | undefined,
): Cents | undefined {
  const isUnused =
    balanceCents === undefined || (balanceCents === 0 && current?.openingBalanceCents === 0);
  const debtCents = reader.readMoney('debt');
  if (isUnused) return debtCents;
  if (debtCents !== undefined && debtCents !== balanceCents)
    reader.addAssumption('different_debt', 'debt');
  return undefined;
}

/** Decides what importing a file of customers does to the store. Importing it again changes nothing. */
export async function planCustomerImport(
  input: ImportInput,
  { customers, lockedFields, getBalance }: CustomerImportContext,
  { onSlice = ignoreSlice }: PlanningOptions = {},
): Promise<CustomerImportPlan> {
  const { answers } = input;
  const mapping = omitFields(input.mapping, lockedFields);
  const rows: ImportedCustomer[] = [];
  await forEachInSlices(
    createRowReaders({ ...input, mapping }),
    createStageListener(onSlice, 0, READING_END_RATIO),
    (reader) => rows.push(readCustomer(reader)),
  );
  const matches = matchCustomers(rows, customers);
  const usedIds = new Set(customers.map(({ id }) => id));
  const identityKeys = new Set<string>();
  const assumptions = listColumnAssumptions(input, lockedFields);
  const plannedCustomers: PlannedCustomer[] = [];
  const skippedRows: SkippedRow[] = [];

  function planCustomer(imported: ImportedCustomer, identityKey: string): PlannedCustomer {
    const { reader, name, phoneNumber } = imported;
    const current = matches.get(imported);
    const state = getCustomerState(current);
    const balanceCents = current && getBalance(current);
    const openingCents = planOpeningBalance(reader, current, balanceCents);
    const isArchived = reader.readBoolean('isArchived');
    if (isArchived === undefined && state.isArchived) reader.addAssumption('archived_match');
    const staysArchived = isArchived ?? (state.isArchived && answers.archived_match === 'keep');
    // Another phone gives the same row the same id, so the debt is not entered twice.
    const customerId = current?.id ?? deriveUnusedId(identityKey, (id) => usedIds.has(id));
    usedIds.add(customerId);
    return {
      row: reader.source.row,
      customerId,
      before: current && state,
      after: {
        name: current?.name ?? name,
        phoneNumber: phoneNumber ?? state.phoneNumber,
        taxDetails: readTaxDetails(reader) ?? state.taxDetails,
        creditLimitCents: reader.readMoney('creditLimit') ?? state.creditLimitCents,
        openingBalanceCents: openingCents ?? state.openingBalanceCents,
        // Nobody with a balance can be archived.
        isArchived: staysArchived && !openingCents && (!balanceCents || state.isArchived),
      },
    };
  }

  await forEachInSlices(rows, createStageListener(onSlice, READING_END_RATIO, 1), (imported) => {
    const { reader, name, phoneNumber = '' } = imported;
    if (!name || isTotalLabel(name)) {
      skippedRows.push(reader.buildSkippedRow(name ? 'total_row' : 'missing_name'));
      return;
    }
    const identityKey = `customer:${getNameKey(name)}/${phoneNumber}`;
    const isRepeated = identityKeys.has(identityKey) && !matches.has(imported);
    identityKeys.add(identityKey);
    if (isRepeated) reader.addAssumption('duplicate_name');
    if (isRepeated && answers.duplicate_name === 'skip')
      skippedRows.push(reader.buildSkippedRow('declined'));
    else plannedCustomers.push(planCustomer(imported, identityKey));
    assumptions.push(...reader.assumptions.map((assumption) => ({ ...assumption, name })));
  });
  return { customers: plannedCustomers, assumptions, skippedRows };
}
