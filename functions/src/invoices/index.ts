export * from './complementTriggers';
export * from './invoiceCallables';
export { processInvoice, reconcileInvoices } from './processInvoice';
export * from './saveIssuer';
