import { randomUUID } from 'node:crypto';

import {
  buildStoreProfile,
  DEFAULT_PERMISSIONS,
  formatReceiptNumber,
  getItemWrites,
  getOriginalId,
  SCHEMA_VERSION,
  omitTombstone,
  PROFILE_ID,
  splitItemType,
  toCents,
  type CollectionName,
  type DocumentFields,
  type DocumentWrite,
  type Item,
  type ItemFailure,
  type ItemPayload,
  type ItemType,
  type Member,
  type Plan,
  type Role,
  type ServerDocumentReader,
  type StoreDocument,
} from '@marchante/domain';

import {
  buildProductPayload,
  buildSalePayload,
  type ProductOptions,
  type SaleOptions,
} from './payloads';

export interface ItemOptions {
  /** The default is the owner. */
  authorId?: string;
  createdAtMs?: number;
  /** From `addPhone`. The default is the store's own `phoneId`. */
  phoneId?: string;
}

const MEMBER_NAMES: Record<Role, string> = { owner: 'Lupita', cashier: 'Beto', stock: 'Rosa' };

/** One store's server documents in memory, changed by the real item rules. It backs tests and seed data. */
export class MemoryStore implements ServerDocumentReader {
  readonly storeId = randomUUID();
  readonly ownerId = randomUUID();
  /** The phone that `applyItem` writes from. Its receipt letter is Z. */
  readonly phoneId = randomUUID();
  readonly collections = new Map<CollectionName, Map<string, StoreDocument>>();
  private readonly listeners = new Set<(writes: DocumentWrite[]) => void>();
  private sequence = 0;
  private saleCount = 0;

  constructor({
    plan = 'pro',
    name = 'Abarrotes La Esquina',
  }: { plan?: Plan; name?: string } = {}) {
    this.setDocument('profile', PROFILE_ID, {
      ...buildStoreProfile({
        name,
        rfc: null,
        timezone: 'America/Mexico_City',
        ownerId: this.ownerId,
      }),
      plan,
    });
    this.setDocument('phones', this.phoneId, { letter: 'Z', memberIds: [] });
    this.addMember('owner', {}, this.ownerId);
  }

  getStoredDocument<Name extends CollectionName>(collection: Name, id: string) {
    return this.collections.get(collection)?.get(id) as StoreDocument<Name> | undefined;
  }

  getDocument<Name extends CollectionName>(collection: Name, id: string) {
    return omitTombstone(this.getStoredDocument(collection, id));
  }

  requireDocument<Name extends CollectionName>(collection: Name, id: string): StoreDocument<Name> {
    const document = this.getDocument(collection, id);
    if (!document) throw new Error(`${collection}/${id} does not exist`);
    return document;
  }

  getDocuments<Name extends CollectionName>(collection: Name) {
    return [...(this.collections.get(collection)?.values() ?? [])].filter(
      (document) => !document.isDeleted,
    ) as StoreDocument<Name>[];
  }

  getDocumentsCreatedAfter<Name extends CollectionName>(collection: Name, timestampMs: number) {
    return this.getDocuments(collection).filter((document) => document.createdAtMs > timestampMs);
  }

  /** The reasons of every review flag, in one list. */
  getFlagReasons() {
    return this.getDocuments('reviewFlags').flatMap((flag) => flag.reasons);
  }

  subscribe(listener: (writes: DocumentWrite[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  commitWrites(writes: DocumentWrite[]): void {
    for (const { collection, document } of writes) {
      this.collections.set(
        collection,
        (this.collections.get(collection) ?? new Map()).set(document.id, document),
      );
    }
    for (const listener of this.listeners) listener(writes);
  }

  /** Creates a document or merges fields into it, as a callable function would. */
  setDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<DocumentFields[Name]> & { createdAtMs?: number },
  ): void {
    const current = this.getStoredDocument(collection, id);
    const document = {
      createdAtMs: Date.now(),
      ...current,
      ...fields,
      id,
      schemaVersion: SCHEMA_VERSION,
      version: (current?.version ?? 0) + 1,
    };
    this.commitWrites([{ collection, document } as unknown as DocumentWrite]);
  }

  buildItem<Type extends ItemType>(
    type: Type,
    entityId: string,
    payload: ItemPayload<Type>,
    { authorId = this.ownerId, createdAtMs = Date.now(), phoneId = this.phoneId }: ItemOptions = {},
  ): Item {
    return {
      ...splitItemType(type),
      id: randomUUID(),
      entityId,
      authorId,
      createdAtMs,
      phoneId,
      sequence: ++this.sequence,
      schemaVersion: SCHEMA_VERSION,
      payload: JSON.parse(JSON.stringify(payload)),
    };
  }

  /** The next attempt of a rejected item, as its phone would queue it. */
  buildRetry(item: Item): Item {
    return {
      ...item,
      id: randomUUID(),
      originalId: getOriginalId(item),
      sequence: ++this.sequence,
    };
  }

  /** Decides an item as the server does. Returns its rejection, or null when it was applied. */
  processItem(item: Item, failure?: ItemFailure) {
    const { rejection, writes } = getItemWrites(item, this, failure);
    this.commitWrites(writes);
    return rejection;
  }

  /** Builds an item and processes it. */
  tryItem<Type extends ItemType>(
    type: Type,
    entityId: string,
    payload: ItemPayload<Type>,
    options?: ItemOptions,
  ) {
    return this.processItem(this.buildItem(type, entityId, payload, options));
  }

  /** Like `tryItem`, but throws on a rejection. Returns `entityId`. */
  applyItem<Type extends ItemType>(
    type: Type,
    entityId: string,
    payload: ItemPayload<Type>,
    options?: ItemOptions,
  ): string {
    const rejection = this.tryItem(type, entityId, payload, options);
    if (rejection) throw new Error(`${type} was rejected with ${rejection}`);
    return entityId;
  }

  addMember(role: Role, fields: Partial<Member> = {}, memberId: string = randomUUID()): string {
    const defaults = {
      displayName: MEMBER_NAMES[role],
      permissions: DEFAULT_PERMISSIONS[role],
      active: true,
      claimsVersion: 1,
      minClaimsVersion: 1,
      uploadDeadlineMs: null,
    };
    this.setDocument('members', memberId, { role, ...defaults, ...fields });
    this.setDocument('phones', this.phoneId, {
      memberIds: [...this.requireDocument('phones', this.phoneId).memberIds, memberId],
    });
    return memberId;
  }

  /** Registers another phone for the current members, and returns its id. */
  addPhone(): string {
    const phoneId = randomUUID();
    const { memberIds } = this.requireDocument('phones', this.phoneId);
    this.setDocument('phones', phoneId, { letter: 'Y', memberIds });
    return phoneId;
  }

  addProduct(product: ProductOptions = {}, options?: ItemOptions): StoreDocument<'products'> {
    return this.requireDocument(
      'products',
      this.applyItem('product.create', randomUUID(), buildProductPayload(product), options),
    );
  }

  addCustomer(
    {
      balanceCents,
      ...fields
    }: Partial<DocumentFields['customers']> & { balanceCents?: number } = {},
    { createdAtMs = Date.now() }: ItemOptions = {},
  ): string {
    const customerId = randomUUID();
    const defaults = {
      name: 'Fonda del Mercado',
      phoneNumber: null,
      priceListId: null,
      creditLimitCents: toCents(0),
      taxDetails: null,
      isArchived: false,
    };
    const openingBalanceCents = balanceCents === undefined ? undefined : toCents(balanceCents);
    this.setDocument('customers', customerId, {
      ...defaults,
      openingBalanceCents,
      createdAtMs,
      ...fields,
    });
    if (balanceCents) {
      this.setDocument('balances', customerId, { balanceCents: toCents(balanceCents) });
      this.setDocument('creditMovements', randomUUID(), {
        customerId,
        memberId: this.ownerId,
        type: 'opening',
        createdAtMs,
        deltaCents: toCents(balanceCents),
      });
    }
    return customerId;
  }

  openShift(openingCashCents = 0, options?: ItemOptions): string {
    return this.applyItem(
      'shift.create',
      randomUUID(),
      { openingCashCents: toCents(openingCashCents) },
      options,
    );
  }

  addSale(sale: SaleOptions, options?: ItemOptions): StoreDocument<'sales'> {
    const payload = buildSalePayload({
      receiptNumber: formatReceiptNumber('Z', ++this.saleCount),
      ...sale,
    });
    return this.requireDocument(
      'sales',
      this.applyItem('sale.create', randomUUID(), payload, options),
    );
  }
}
