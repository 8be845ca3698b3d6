import { randomUUID } from 'node:crypto';

import { Router, type Request } from 'express';
import { z } from 'zod';

import { ApiError, getBearerToken, parseInput } from './contract';
import type { Modes } from './modes';
import { renderForm, renderPage } from './pages';
import { CLIENT_ID, CLIENT_SECRET, TERMINAL_IDS } from './settings';

const TOKEN_LIFETIME_SECONDS = 15_552_000;
const SHORT_TOKEN_LIFETIME_SECONDS = 86_400;

// A token names its store, so a connected shop keeps working after this server restarts.
const ACCESS_TOKEN_PATTERN = /^APP_USR-fake-(.+)$/;

export const getSellerId = (storeId: string) => String(parseInt(storeId.slice(0, 8), 16));

const operatingModeSchema = z.enum(['PDV', 'STANDALONE']);
type OperatingMode = z.infer<typeof operatingModeSchema>;

const listQuerySchema = z.strictObject({
  limit: z.coerce.number().min(1).max(50).default(50),
  offset: z.coerce.number().min(0).default(0),
});
const setupSchema = z.strictObject({
  terminals: z.tuple([z.strictObject({ id: z.string(), operating_mode: operatingModeSchema })]),
});

/** OAuth and the terminals of each shop's account. */
export class FakeSellers {
  /** The store of each unused authorization code and refresh token. */
  private readonly grants = new Map<string, string>();
  private readonly operatingModes = new Map<string, OperatingMode>();

  constructor(
    private readonly modes: Modes,
    private readonly returnUrl: string,
  ) {}

  /** Returns the id of the store whose token the request carries. */
  authenticate(request: Request): string {
    const storeId = ACCESS_TOKEN_PATTERN.exec(getBearerToken(request) ?? '')?.[1];
    if (!storeId) throw new ApiError(401, 'unauthorized');
    if (this.modes.getMode(storeId) === 'fail') throw new ApiError(500, 'internal_error');
    return storeId;
  }

  getOperatingMode(storeId: string, terminalId: string) {
    if (!TERMINAL_IDS.includes(terminalId))
      throw new ApiError(403, 'forbidden_checking_terminal_owner');
    const initialMode = terminalId === TERMINAL_IDS[0] ? 'PDV' : 'STANDALONE';
    return this.operatingModes.get(`${storeId}/${terminalId}`) ?? initialMode;
  }

  createRouter(): Router {
    const client = { client_id: z.literal(CLIENT_ID), client_secret: z.literal(CLIENT_SECRET) };
    const redirect = { redirect_uri: z.literal(this.returnUrl) };
    const authorizationSchema = z.strictObject({
      ...redirect,
      client_id: client.client_id,
      response_type: z.literal('code'),
      platform_id: z.literal('mp'),
      state: z.string(),
    });
    const grantSchema = z.discriminatedUnion('grant_type', [
      z.strictObject({
        ...client,
        ...redirect,
        grant_type: z.literal('authorization_code'),
        code: z.string(),
      }),
      z.strictObject({
        ...client,
        grant_type: z.literal('refresh_token'),
        refresh_token: z.string(),
      }),
    ]);

    return Router()
      .get('/authorization', (request, response) => {
        parseInput(authorizationSchema, request.query);
        response.send(
          renderPage(
            `<p>Authorize Marchante, then close this window.</p>${renderForm('', 'Authorize')}`,
          ),
        );
      })
      .post('/authorization', (request, response) => {
        const { state } = parseInput(authorizationSchema, request.query);
        const [storeId = ''] = state.split('_');
        const query = new URLSearchParams({ code: this.createGrant(storeId), state });
        response.redirect(`${this.returnUrl}?${query}`);
      })
      .post('/oauth/token', (request, response) => {
        const grant = parseInput(grantSchema, request.body);
        const grantId = 'code' in grant ? grant.code : grant.refresh_token;
        const storeId = this.grants.get(grantId);
        if (!storeId) throw new ApiError(400, 'invalid_grant');
        this.grants.delete(grantId);
        const isShortLived = this.modes.getMode(storeId) === 'expiring';
        response.json({
          access_token: `APP_USR-fake-${storeId}`,
          refresh_token: this.createGrant(storeId),
          user_id: Number(getSellerId(storeId)),
          expires_in: isShortLived ? SHORT_TOKEN_LIFETIME_SECONDS : TOKEN_LIFETIME_SECONDS,
        });
      })
      .get('/terminals/v1/list', (request, response) => {
        const storeId = this.authenticate(request);
        const { limit, offset } = parseInput(listQuerySchema, request.query);
        const terminals = TERMINAL_IDS.slice(offset, offset + limit).map((id) => ({
          id,
          operating_mode: this.getOperatingMode(storeId, id),
        }));
        response.json({
          data: { terminals },
          paging: { total: TERMINAL_IDS.length, limit, offset },
        });
      })
      .patch('/terminals/v1/setup', (request, response) => {
        const storeId = this.authenticate(request);
        const { terminals } = parseInput(setupSchema, request.body);
        const [{ id, operating_mode: mode }] = terminals;
        if (this.getOperatingMode(storeId, id) !== mode)
          this.operatingModes.set(`${storeId}/${id}`, mode);
        response.json({ terminals });
      });
  }

  private createGrant(storeId: string): string {
    const grantId = `TG-${randomUUID()}`;
    this.grants.set(grantId, storeId);
    return grantId;
  }
}
