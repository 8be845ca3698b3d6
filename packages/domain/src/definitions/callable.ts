import type { z } from 'zod';

import type { AccessRule } from '../access/accessRule';

export interface CallableDefinition {
  input: z.ZodType;
  output: z.ZodType;
  /** `anyone` needs no token, `signedIn` needs no store, and a rule needs an active member. */
  access: 'anyone' | 'signedIn' | AccessRule;
}

export type CallableTable = Record<string, CallableDefinition>;
