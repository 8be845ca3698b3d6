import type {
  AppError,
  CallableInput,
  CallableName,
  CallableOutput,
  CollectionName,
  StoreDocument,
  Upload,
  UploadResult,
} from '@marchante/domain';

export type Unsubscribe = () => void;

export type QueryFilter = [
  field: string,
  operator: '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains',
  value: unknown,
];

export interface DocumentQuery<Name extends CollectionName = CollectionName> {
  collection: Name;
  filters?: QueryFilter[];
  /** Ties are ordered by document id. */
  orderBy?: [field: string, direction: 'asc' | 'desc'];
  /** The `orderBy` value and id of the previous page's last document. */
  startAfter?: [value: string | number, id: string];
  limit?: number;
}

/** Selects the documents that the server wrote at or after `sinceMs`, tombstones included. */
export interface ChangeQuery<Name extends CollectionName = CollectionName> {
  collection: Name;
  filters: QueryFilter[];
  sinceMs: number;
}

export interface ChangeBatch<Name extends CollectionName = CollectionName> {
  documents: StoreDocument<Name>[];
  /** The latest server write time among `documents`, or `sinceMs` when there are none. */
  lastUpdatedAtMs: number;
}

/** The write time and id of a document, in the order of a download. */
export type ChangePosition = [seconds: number, nanoseconds: number, id: string];

export interface ChangePage {
  documents: StoreDocument[];
  /** That of the last document. Undefined for an empty page. */
  position: ChangePosition | undefined;
}

export interface Observer<Value> {
  onNext(value: Value): void;
  /** The listener has ended. */
  onError(error: AppError): void;
}

/** The server as one connection sees it. Every request rejects with an AppError. */
export interface Backend {
  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;
  sendUpload(uploadId: string, upload: Upload): Promise<void>;
  /** Resolves with undefined until the server has processed the upload. */
  getUploadResult(uploadId: string): Promise<UploadResult | undefined>;
  getDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<StoreDocument<Name> | undefined>;
  /** Returns tombstones too. */
  queryDocuments<Name extends CollectionName>(
    query: DocumentQuery<Name>,
  ): Promise<StoreDocument<Name>[]>;
  /** Passes each page to `onPage`, in order of write time, and waits for it before the next. */
  downloadChanges(
    query: ChangeQuery & { startAfter?: ChangePosition },
    onPage: (page: ChangePage) => Promise<void>,
  ): Promise<void>;
  listenToChanges<Name extends CollectionName>(
    query: ChangeQuery<Name>,
    observer: Observer<ChangeBatch<Name>>,
  ): Unsubscribe;
  listenToDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    observer: Observer<StoreDocument<Name> | undefined>,
  ): Unsubscribe;
}

/** `storeId` is null before the user has a store, when only `callFunction` works. */
export type BackendFactory = (connection: {
  connectionId: string;
  storeId: string | null;
}) => Backend;
