import { createHash, randomUUID } from 'node:crypto';

import { AppError } from '@marchante/domain';

import { createMemoryBackend } from './createMemoryBackend';
import { MemoryNotifier } from './MemoryNotifier';
import { MemoryPhotos } from './MemoryPhotos';
import { MemoryStorage } from './MemoryStorage';
import { FakeBilling } from '../dev/billing/FakeBilling';
import { FakePrinter } from '../dev/printer/FakePrinter';
import { FakePush } from '../dev/push/FakePush';
import { createSessionStore } from '../src/store/account/sessionStore';

/** A phone's services in memory, connected to a MemoryServer. Its storage outlives `restart`. */
export class TestPhone {
  storage = new MemoryStorage();
  backupStorage = new MemoryStorage();
  secretStorage = new MemoryStorage();
  isConnected = true;
  isForeground = true;
  receivesSnapshots = true;
  clockOffsetMs = 0;
  /** The reads that Firestore would have billed to this phone. */
  readCount = 0;
  /** Runs before each request to the memory backend, and can drop the connection. */
  beforeRequest = () => {};
  /** What was shared, printed or opened, as `{ kind, value }`. */
  sharedItems = [];
  /** What the document picker returns next. */
  pickedFile = undefined;
  cameraPermission = 'granted';
  /** Sends a code to the mounted camera view. */
  showToCamera = undefined;
  beepCount = 0;
  /** The link that launches the app. */
  launchUrl = undefined;
  /** Opens a link in the running app. */
  openLink = undefined;
  sessionStore = undefined;
  /** Runs the registered background task, as the system does. */
  runBackgroundTask = undefined;
  /** Simulates what the user does on a provider's page. */
  visitPage = async (_url) => {};
  billing = new FakeBilling((url) => this.visitPage(url));
  push = new FakePush();
  notifier = new MemoryNotifier();
  printer = new FakePrinter();
  photos = new MemoryPhotos();

  /** By connection id: `{ userId, claims }` as of the last sign-in or refresh. */
  private tokens = new Map();
  private connectionListeners = new Set();
  private foregroundListeners = new Set();

  /** `overrides` replaces services, such as the in-memory backend with the emulators'. */
  constructor(
    public server,
    overrides = {},
  ) {
    this.services = { ...this.createServices(), ...overrides };
  }

  get workspace() {
    return this.sessionStore.getState().workspace;
  }

  /** The server as the active member reaches it, without the workspace's checks. */
  get backend() {
    const { member, storeId } = this.workspace;
    return this.services.getBackend({ connectionId: member.connectionId, storeId });
  }

  /** Tests replace this to delay, drop or repeat uploads. */
  deliverUpload = async (uploadId, upload) => {
    this.server.uploads.set(uploadId, { ...upload, receivedAtMs: this.server.getTimeMs() });
    await this.server.processUpload(uploadId);
  };

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.connectionListeners.forEach((listener) => listener(isConnected));
  }

  setForeground(isForeground) {
    this.isForeground = isForeground;
    this.foregroundListeners.forEach((listener) => listener(isForeground));
  }

  /** Enrols a member without any screen, and waits for the first download. */
  async signIn(memberId = this.server.store.ownerId, password = 'marchante123') {
    this.sessionStore ??= createSessionStore(this.services);
    const connectionId = randomUUID();
    await this.services.auth.signIn(connectionId, {
      email: `${memberId}@marchante.test`,
      password,
    });
    await this.sessionStore.getState().enrolMember(connectionId);
    await this.sync();
    return this;
  }

  /** Waits for the cache to load, then for one upload and download. */
  async sync() {
    const { workspace } = this;
    await workspace.waitUntilCacheLoaded();
    // The workspace watches the connection only after it reports the load.
    await new Promise((resolve) => setTimeout(resolve));
    await workspace.syncNow();
  }

  async close() {
    await this.sessionStore?.getState().workspace?.close();
    this.sessionStore = undefined;
  }

  async restart() {
    await this.close();
    this.sessionStore = createSessionStore(this.services);
    await this.sessionStore.getState().restoreSession();
    await this.sync();
  }

  /** From now on Auth refuses this phone's tokens of `memberId`. A new sign-in works. */
  refuseTokens(memberId) {
    for (const [connectionId, { userId }] of this.tokens)
      if (userId === memberId) this.tokens.delete(connectionId);
  }

  private issueToken(connectionId, userId) {
    const { store } = this.server;
    const member = store.getDocument('members', userId);
    const token = { userId, claims: member ? { ...member, storeId: store.storeId } : null };
    this.tokens.set(connectionId, token);
    return token;
  }

  private getToken(connectionId) {
    if (!this.tokens.has(connectionId)) throw new AppError('session_expired');
    return this.tokens.get(connectionId);
  }

  private createAuth() {
    const assertConnected = () => {
      if (!this.isConnected) throw new AppError('offline');
    };
    // The part of an e-mail before the @, like a custom token, is the member id.
    const connect = async (connectionId, memberId) => {
      assertConnected();
      this.issueToken(connectionId, memberId);
    };
    return {
      signUp: (connectionId, { email }) => connect(connectionId, email.split('@')[0]),
      signInWithToken: connect,
      signIn: async (connectionId, { email, password }) => {
        if (password !== 'marchante123') throw new AppError('wrong_credentials');
        await connect(connectionId, email.split('@')[0]);
      },
      sendPasswordReset: async () => assertConnected(),
      signOut: async (connectionId) => void this.tokens.delete(connectionId),
      refreshIdentity: async (connectionId) => {
        assertConnected();
        const token = this.issueToken(connectionId, this.getToken(connectionId).userId);
        return { ...token, email: `${token.userId}@marchante.test` };
      },
    };
  }

  private createServices() {
    const recordShare = (kind) => async (value) => this.sharedItems.push({ kind, value }) > 0;
    return {
      storage: this.storage,
      backupStorage: this.backupStorage,
      secretStorage: this.secretStorage,
      auth: this.createAuth(),
      getBackend: ({ connectionId }) =>
        createMemoryBackend(this.server, this, () => this.getToken(connectionId)),
      device: {
        getTimeMs: () => (this.server?.getTimeMs() ?? Date.now()) + this.clockOffsetMs,
        getUptimeMs: () => this.server?.getTimeMs() ?? Date.now(),
        createId: randomUUID,
        hashText: async (text) => createHash('sha256').update(text).digest('hex'),
        sleep: (durationMs) =>
          this.server
            ? Promise.resolve()
            : new Promise((resolve) => setTimeout(resolve, durationMs)),
        vibrate: () => {},
        watchConnection: (listener) => {
          this.connectionListeners.add(listener);
          listener(this.isConnected);
          return () => this.connectionListeners.delete(listener);
        },
        watchLinks: (listener) => {
          this.openLink = listener;
          if (this.launchUrl) listener(this.launchUrl);
          return () => (this.openLink = undefined);
        },
        watchForeground: (listener) => {
          this.foregroundListeners.add(listener);
          listener(this.isForeground);
          return () => this.foregroundListeners.delete(listener);
        },
      },
      sharing: {
        shareText: recordShare('text'),
        shareFile: recordShare('file'),
        sharePdf: recordShare('pdf'),
        print: recordShare('print'),
        openUrl: recordShare('url'),
      },
      bluetooth: this.printer.bluetooth,
      files: { pickFile: async () => this.pickedFile },
      sound: { playBeep: () => void this.beepCount++ },
      camera: {
        requestPermission: async () => this.cameraPermission,
        View: ({ onCode }) => {
          this.showToCamera = onCode;
          return null;
        },
      },
      browser: { openSession: (url) => this.visitPage(url) },
      createBilling: this.billing.createService,
      createPush: () => this.push,
      notifier: this.notifier,
      photos: this.photos,
      backgroundTask: { register: (run) => (this.runBackgroundTask = run) },
      WebView: () => null,
      storefrontBaseUrl: 'https://tienda.marchante.test',
      legalUrls: {
        privacyNotice: 'https://marchante.test/privacidad',
        terms: 'https://marchante.test/terminos',
      },
    };
  }
}
