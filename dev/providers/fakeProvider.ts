import type { Router } from 'express';

export interface ProviderContext {
  /** Where this provider's router is mounted. */
  baseUrl: string;
  /** Where the emulated functions receive webhooks. */
  functionsUrl: string;
}

/** A local server in place of an outside service, with the configuration that points the functions at it. */
export interface FakeProvider {
  createRouter(context: ProviderContext): Router;
  getEnvironment(context: ProviderContext): Record<string, string>;
  secrets: Record<string, string>;
}
