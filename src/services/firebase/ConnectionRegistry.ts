import type { FirebaseSettings } from './clients';
import { Connection, getUserKey } from './Connection';

/** Creates each connection on its first use. */
export class ConnectionRegistry {
  private readonly connections = new Map<string, Connection>();

  constructor(private readonly settings: FirebaseSettings) {}

  getConnection(connectionId: string): Connection {
    const connection =
      this.connections.get(connectionId) ?? new Connection(this.settings, connectionId);
    this.connections.set(connectionId, connection);
    return connection;
  }

  /** Sends no request for a connection that is not in use, so a launch can call it without waiting. */
  async removeUser(connectionId: string): Promise<void> {
    await this.connections.get(connectionId)?.unloadUser();
    await this.settings.secretStorage.removeItem(getUserKey(this.settings, connectionId));
  }
}
