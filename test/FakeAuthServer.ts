import { once } from 'node:events';
import { createServer } from 'node:http';

const encodePart = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** The three endpoints of Firebase Auth that a session uses, for one user, with the errors of its REST reference. */
export class FakeAuthServer {
  userId = 'cashier';
  /** When set, every request gets this `{ status, message }`. Without a message, the body is not JSON. */
  failure = undefined;
  requestCount = 0;
  private idTokenGeneration = 0;
  private server = createServer((request, response) => this.handleRequest(request, response));

  /** Resolves with the server's URL. */
  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${this.server.address().port}`;
  }

  async stop() {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  /** Refuses the ID tokens issued so far, as after their hour. The refresh token stays valid. */
  expireIdTokens() {
    this.idTokenGeneration++;
  }

  private async handleRequest(request, response) {
    this.requestCount++;
    const body = Buffer.concat(await request.toArray()).toString();
    const endpoint = new URL(request.url, 'http://localhost').pathname.split('/').at(-1);
    const { status = 200, message, result } = this.failure ?? this.getAnswer(endpoint, body);
    const json = message ? { error: { code: status, message } } : result;
    response.writeHead(status).end(json ? JSON.stringify(json) : '<html>Error</html>');
  }

  private getAnswer(endpoint, body) {
    const claims = {
      sub: this.userId,
      auth_time: 1,
      iat: 1,
      exp: 3601,
      generation: this.idTokenGeneration,
    };
    const idToken = `${encodePart({ alg: 'none' })}.${encodePart(claims)}.`;
    const refreshToken = 'refresh+token/1';
    if (endpoint === 'accounts:signInWithCustomToken')
      return { result: { idToken, refreshToken, expiresIn: '3600' } };
    if (endpoint === 'accounts:lookup')
      return JSON.parse(body).idToken === idToken
        ? { result: { users: [{ localId: this.userId }] } }
        : { status: 400, message: 'INVALID_ID_TOKEN' };
    return new URLSearchParams(body).get('refresh_token') === refreshToken
      ? { result: { access_token: idToken, refresh_token: refreshToken, expires_in: '3600' } }
      : { status: 400, message: 'INVALID_REFRESH_TOKEN' };
  }
}
