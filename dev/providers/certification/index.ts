import { Router } from 'express';

import type { FakeProvider } from '../fakeProvider';

export const certificationProvider: FakeProvider = {
  createRouter: () => Router(),
  getEnvironment: () => ({}),
  secrets: {},
};
