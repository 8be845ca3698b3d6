import type { z } from 'zod';

import type { AccessRule } from '../access/accessRule';

export interface CallableDefinition {
  input: z.ZodType;
  output: z.ZodType;
  /**
   * `anyone` needs no token, `signedIn` needs no store, `uploader` needs a member who is active or in their
   * upload period, and a rule needs an active member.
   */
  access: 'anyone' | 'signedIn' | 'uploader' | AccessRule;
}

export type CallableTable = Record<string, CallableDefinition>;
