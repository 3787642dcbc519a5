import { randomInt } from 'node:crypto';

import {
  type Session,
  SIGN_IN_CODE_LENGTH,
  type SignInVerification,
} from '@phrasefinch/contract/auth';
import type { Language } from '@phrasefinch/contract/languages';

import { consumeRateLimits, refundRateLimits } from './rateLimits';
import { createSession } from './sessionRepository';
import { redeemSignInCode, replaceSignInCode } from './signInCodeRepository';
import { createEmailLimits, createIpStartLimit, createIpVerificationLimit } from './signInLimits';
import { findOrCreateAccount } from '../accounts/accountRepository';
import { serializeAccount } from '../accounts/serializeAccount';
import type { CoreDependencies } from '../coreDependencies';
import { HttpError } from '../http/errors';
import type { SendEmail } from '../mail/mailer';
import { createSignInEmail } from '../mail/signInEmail';

export interface AuthDependencies extends CoreDependencies {
  sendEmail: SendEmail;
  hourlyCodesPerIp: number;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Emails a new code. It reads no account, so known and unknown addresses cannot be told apart. */
export async function startSignIn(
  { database, getNow, sendEmail, hourlyCodesPerIp }: AuthDependencies,
  { email, language }: { email: string; language: Language },
  ip: string,
): Promise<void> {
  const emailLimits = createEmailLimits(email);
  const ipLimit = createIpStartLimit(ip, hourlyCodesPerIp);
  await consumeRateLimits(database, [ipLimit, ...emailLimits], getNow());

  // The code is stored only after it is sent: an SMTP outage then keeps the earlier code valid
  // and grants no new attempts, which makes the refund safe.
  const code = generateCode();
  try {
    await sendEmail(email, createSignInEmail(code, language));
  } catch (error) {
    await refundRateLimits(database, emailLimits);
    throw error;
  }
  await replaceSignInCode(database, { email, code }, getNow());
}

/** Exchanges a code for a session, and creates the account on its first sign-in. */
export async function verifySignIn(
  { database, getNow, hourlyCodesPerIp }: AuthDependencies,
  { email, code, timeZone }: SignInVerification,
  ip: string,
): Promise<Session> {
  const now = getNow();
  await consumeRateLimits(database, [createIpVerificationLimit(ip, hourlyCodesPerIp)], now);
  if (!(await redeemSignInCode(database, { email, code }, now))) {
    throw new HttpError('invalidCode', 'The code is wrong, expired or already used');
  }
  const account = await findOrCreateAccount(database, {
    authSubject: email,
    createdAt: now,
    timeZone,
  });
  const token = await createSession(database, account.id, now);
  return { token, account: serializeAccount(account, now) };
}
