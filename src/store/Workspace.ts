import {
  AppError,
  formatReceiptNumber,
  getAccessDenial,
  ITEM_TYPES,
  PROFILE_ID,
  type AccessDenial,
  type AccessRule,
  type ItemPayload,
  type ItemType,
  type OutboxItem,
  type StoreDocument,
} from '@marchante/domain';

import type { Backend, Unsubscribe } from '@/services/backend/types';
import type { Services } from '@/services/types';
import type { DocumentView } from '@/sync/DocumentView';
import { getMemberPrefix } from '@/sync/MemberCache';
import type { Outbox } from '@/sync/Outbox';
import type { ServerClock } from '@/sync/ServerClock';
import type { SyncEngine } from '@/sync/SyncEngine';

import type { Enrolment, StoredSession } from './account/storedSession';
import { Drafts } from './Drafts';

interface WorkspaceParts {
  services: Services;
  session: StoredSession;
  member: Enrolment;
  backend: Backend;
  engine: SyncEngine;
  outbox: Outbox;
  clock: ServerClock;
}

/** The store as the active member sees it. A change of member or of permissions creates a new one. */
export class Workspace {
  readonly services: Services;
  readonly storeId: string;
  readonly member: Enrolment;
  readonly backend: Backend;
  readonly engine: SyncEngine;
  readonly documents: DocumentView;
  readonly outbox: Outbox;
  readonly clock: ServerClock;
  readonly drafts: Drafts;
  private readonly session: StoredSession;
  private readonly singletons = new Map<unknown, unknown>();
  private readonly cleanups: Unsubscribe[] = [];

  constructor(parts: WorkspaceParts) {
    this.services = parts.services;
    this.session = parts.session;
    this.storeId = parts.session.storeId;
    this.member = parts.member;
    this.backend = parts.backend;
    this.engine = parts.engine;
    this.documents = parts.engine.documents;
    this.outbox = parts.outbox;
    this.clock = parts.clock;
    this.drafts = new Drafts(
      parts.services.storage,
      `${getMemberPrefix(this.storeId, this.member.id)}drafts/`,
      () => parts.engine.reportUnreadableValue(),
    );
  }

  getProfile(): StoreDocument<'profile'> {
    return this.documents.getDocument('profile', PROFILE_ID) ?? this.session.fallbackProfile;
  }

  getAccessDenial(rule: AccessRule): AccessDenial | undefined {
    return getAccessDenial(rule, this.member, this.getProfile().plan);
  }

  getNextReceiptNumber(): string {
    return formatReceiptNumber(this.session.phoneLetter, this.outbox.getSaleCount() + 1);
  }

  /** Saves one user action. Resolves once it is in storage; rejects with an AppError. */
  async submit<Type extends ItemType>(
    type: Type,
    entityId: string,
    payload: ItemPayload<Type>,
  ): Promise<OutboxItem> {
    const denial = this.getAccessDenial(ITEM_TYPES[type].access);
    if (denial) throw new AppError(denial);
    return this.engine.submit(type, entityId, payload);
  }

  /** Returns this workspace's one result of `create`, a module-level function such as `createCartStore`. */
  getSingleton<Value>(create: (workspace: Workspace) => Value): Value {
    if (!this.singletons.has(create)) this.singletons.set(create, create(this));
    return this.singletons.get(create) as Value;
  }

  addCleanup(cleanup: Unsubscribe): void {
    this.cleanups.push(cleanup);
  }

  async close(): Promise<void> {
    this.cleanups.splice(0).forEach((cleanup) => cleanup());
    await this.engine.stop();
  }
}
