import { z } from 'zod';

import { tierSchema } from './limits';

export const AI_STYLES = ['fast', 'balanced', 'detailed'] as const;

export const aiStyleSchema = z.enum(AI_STYLES);
export type AiStyle = z.infer<typeof aiStyleSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone');

export const accountSchema = z.object({
  id: z.uuid(),
  authSubject: z.string().describe('The email address, trimmed and in lower case.'),
  createdAt: z.iso.datetime(),
  tier: tierSchema,
  paidUntil: z.iso
    .datetime()
    .nullable()
    .describe('When the paid tier ends; null on the free tier.'),
  aiStyle: aiStyleSchema,
  timeZone: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z.strictObject({
  aiStyle: aiStyleSchema.optional(),
  timeZone: timeZoneSchema.optional(),
});
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
