import type { PushService } from '@/services/push/types';
import type { PushMessage } from '@marchante/domain';

/** Records the app's calls and emits test messages. */
export class FakePush implements PushService {
  readonly calls: ('register' | 'unregister')[] = [];
  private readonly handlers = new Set<(message: PushMessage) => void>();

  async register() {
    this.calls.push('register');
  }

  async unregister() {
    this.calls.push('unregister');
  }

  onMessage(handler: (message: PushMessage) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** It holds no backlog: a test message reaches only the handlers. */
  async fetchMessages(): Promise<PushMessage[]> {
    return [];
  }

  /** Reaches the handlers whether or not the app has registered, as a message in flight would. */
  emitMessage(message: PushMessage): void {
    this.handlers.forEach((handler) => handler(message));
  }
}
