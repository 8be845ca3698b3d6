export * from './documents';

export const invoiceItemTypes = {};

export const invoiceCallables = {};

export type InvoiceErrorCode = never;
