import { z } from 'zod';

import { OPERATION_NAMES, type Operation } from './soap';

/**
 * What happens to one request in place of its normal result. `fail` responds with a SOAP fault before acting. `lose`,
 * `garble` and `stall` act, and then respond with a fault, with text that is not XML, or never.
 */
const effectSchema = z.union([
  z.enum(['fail', 'lose', 'garble', 'stall']),
  z.strictObject({ code: z.string(), message: z.string() }),
]);
export type FaultEffect = z.infer<typeof effectSchema>;

export const faultSchema = z.strictObject({
  operation: z.enum(OPERATION_NAMES),
  effect: effectSchema,
});
export type Fault = z.infer<typeof faultSchema>;

/** `pending` leaves a cancellation to the receiver. */
export const behaviorSchema = z.enum(['approve', 'refuse', 'suspend', 'stall', 'fail', 'pending']);
export type CertificationBehavior = z.infer<typeof behaviorSchema>;

/** The effects that a behavior has on every request. */
export const BEHAVIOR_EFFECTS: Record<
  CertificationBehavior,
  Partial<Record<Operation, FaultEffect>>
> = {
  approve: {},
  pending: {},
  refuse: {
    stamp: {
      code: 'CFDI40145',
      message: 'El nombre del receptor no corresponde al RFC registrado en el SAT.',
    },
    cancel_signature: { code: '208', message: 'La fecha límite para cancelar ya pasó.' },
  },
  suspend: { stamp: { code: '701', message: 'El RFC emisor está suspendido.' } },
  stall: { stamp: 'stall', cancel_signature: 'stall' },
  fail: { stamp: 'fail', cancel_signature: 'fail' },
};
