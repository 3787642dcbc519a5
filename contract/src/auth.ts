import { z } from 'zod';

import { accountSchema, timeZoneSchema } from './account';
import { languageSchema } from './languages';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const signInStartSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en').describe('The language of the email.'),
});
export type SignInStart = z.input<typeof signInStartSchema>;

export const signInVerificationSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
  timeZone: timeZoneSchema.optional().describe('The time zone of a new account.'),
});
export type SignInVerification = z.input<typeof signInVerificationSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;
