import express from 'express';

import { getFunctionsUrl, type Ports } from '../ports';
import { certificationProvider } from './certification';
import { mercadoPagoProvider } from './mercadoPago';

const PROVIDERS = { 'mercado-pago': mercadoPagoProvider, certification: certificationProvider };

/** Serves each fake provider under its name, and returns the functions' environment and secrets for them. */
export function startProviders(host: string, ports: Ports) {
  const app = express();
  const environment: Record<string, string> = {};
  const secrets: Record<string, string> = {};
  for (const [name, provider] of Object.entries(PROVIDERS)) {
    const context = {
      baseUrl: `http://127.0.0.1:${ports.providers}/${name}`,
      functionsUrl: getFunctionsUrl('127.0.0.1', ports),
    };
    app.use(`/${name}`, provider.createRouter(context));
    Object.assign(environment, provider.getEnvironment(context));
    Object.assign(secrets, provider.secrets);
  }
  app.listen(ports.providers, host).unref();
  return { environment, secrets };
}
