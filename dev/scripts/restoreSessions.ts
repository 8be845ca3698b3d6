import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID, type Ports } from '../ports';

interface AccountExport {
  users: { localId: string; validSince?: string }[];
}

/** The Auth emulator revokes the tokens of every account that it imports. This restores the exported `validSince`. */
export async function restoreSessions(dataDirectory: string, ports: Ports): Promise<void> {
  const exportPath = path.join(dataDirectory, 'auth_export/accounts.json');
  if (!existsSync(exportPath)) return;

  const { users }: AccountExport = JSON.parse(readFileSync(exportPath, 'utf8'));
  const url = `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;
  for (const { localId, validSince = '0' } of users) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ localId, validSince }),
    });
    if (!response.ok) throw new Error(`Updating account ${localId} returned ${response.status}`);
  }
}
