import express from 'express';

import { getFunctionsUrl, type Ports } from '../ports';
import { certificationProvider } from './certification';
import type { ProviderContext } from './fakeProvider';
import { mercadoPagoProvider } from './mercadoPago';

const PROVIDERS = { 'mercado-pago': mercadoPagoProvider, certification: certificationProvider };

const getContext = (name: string, ports: Ports): ProviderContext => ({
  baseUrl: `http://127.0.0.1:${ports.providers}/${name}`,
  functionsUrl: getFunctionsUrl('127.0.0.1', ports),
});

/** The environment and secrets that point the functions at the fake providers. */
export function getProviderSettings(ports: Ports) {
  const environment: Record<string, string> = {};
  const secrets: Record<string, string> = {};
  for (const [name, provider] of Object.entries(PROVIDERS)) {
    Object.assign(environment, provider.getEnvironment(getContext(name, ports)));
    Object.assign(secrets, provider.secrets);
  }
  return { environment, secrets };
}

/** Serves each fake provider under its name, and returns the functions' settings for them. */
export function startProviders(host: string, ports: Ports) {
  const app = express();
  for (const [name, provider] of Object.entries(PROVIDERS))
    app.use(`/${name}`, provider.createRouter(getContext(name, ports)));
  app.listen(ports.providers, host).unref();
  return getProviderSettings(ports);
}
