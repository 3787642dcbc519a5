import { z } from 'zod';

import { AI_OUTCOMES } from '../modelServer/outcomes';

const MAX_CLOCK_OFFSET_MS = 50 * 365 * 24 * 60 * 60_000;

export const BILLING_OUTCOMES = ['success', 'failure', 'cancel', 'noOffers'] as const;

export const devStateSchema = z.strictObject({
  clockOffsetMs: z.int().min(-MAX_CLOCK_OFFSET_MS).max(MAX_CLOCK_OFFSET_MS),
  billingOutcome: z.enum(BILLING_OUTCOMES),
  aiOutcome: z.enum(AI_OUTCOMES),
});

export type DevState = z.infer<typeof devStateSchema>;

export const INITIAL_DEV_STATE: DevState = {
  clockOffsetMs: 0,
  billingOutcome: 'success',
  aiOutcome: 'normal',
};
