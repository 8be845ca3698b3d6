export interface Supplier {
  name: string;
}

export interface PurchaseOrder {
  supplierId: string | null;
  status: 'draft' | 'sent' | 'received';
}

export interface PurchasingDocuments {
  suppliers: Supplier;
  purchaseOrders: PurchaseOrder;
}
