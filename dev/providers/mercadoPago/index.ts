import { Router } from 'express';

import type { FakeProvider } from '../fakeProvider';

export const mercadoPagoProvider: FakeProvider = {
  createRouter: () => Router(),
  getEnvironment: () => ({}),
  secrets: {},
};
