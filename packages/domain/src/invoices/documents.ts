export interface Invoice {
  memberId: string;
  saleIds: string[];
  status: 'draft' | 'stamped' | 'failed' | 'cancelled';
}

export interface InvoiceDocuments {
  invoices: Invoice;
}
