import { formatMoneyInput, sortByName } from '@marchante/domain';
import type { TFunction } from 'i18next';

import { formatCodeCell, formatCsv } from './csv';
import type { Workspace } from '../Workspace';

export function exportCustomers({ documents }: Workspace, t: TFunction): string {
  const headers = t('importExport.export.customerColumns', { returnObjects: true });
  return formatCsv(sortByName(documents.getDocuments('customers')), [
    [headers.name, ({ name }) => name],
    [headers.phoneNumber, ({ phoneNumber }) => formatCodeCell(phoneNumber)],
    [
      headers.balance,
      ({ id }) => formatMoneyInput(documents.getDocument('balances', id)?.balanceCents ?? 0),
    ],
    [headers.creditLimit, ({ creditLimitCents }) => formatMoneyInput(creditLimitCents)],
    [
      headers.priceList,
      ({ priceListId }) => priceListId && documents.getDocument('priceLists', priceListId)?.name,
    ],
    [headers.rfc, ({ taxDetails }) => taxDetails?.rfc],
    [headers.legalName, ({ taxDetails }) => taxDetails?.legalName],
    [headers.taxRegime, ({ taxDetails }) => taxDetails?.taxRegime],
    [headers.zip, ({ taxDetails }) => formatCodeCell(taxDetails?.zip)],
    [headers.cfdiUse, ({ taxDetails }) => taxDetails?.cfdiUse],
    [
      headers.isArchived,
      ({ isArchived }) => t(isArchived ? 'importExport.export.yes' : 'importExport.export.no'),
    ],
  ]);
}
