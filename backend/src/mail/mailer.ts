import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { MailConfig } from './config';
import { HttpError } from '../http/errors';

// Nodemailer's own timeouts are minutes long, and a learner waits for the response.
const SMTP_TIMEOUT_MS = 8_000;

const rejectedRecipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 553]),
});

export interface Email {
  subject: string;
  text: string;
  html: string;
}

export type SendEmail = (address: string, email: Email) => Promise<void>;

/** Opens one SMTP connection per email, so an outage leaves nothing to reconnect. */
export function createEmailSender({ SMTP_URL, MAIL_FROM }: MailConfig): SendEmail {
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = { name: 'Phrasefinch', address: MAIL_FROM };

  return async (address, email) => {
    try {
      await transport.sendMail({ ...email, from, to: { name: '', address } });
    } catch (cause) {
      throw rejectedRecipientErrorSchema.safeParse(cause).success
        ? new HttpError('invalidRequest', 'The SMTP server rejected body/email', { cause })
        : new HttpError('serviceUnavailable', 'The SMTP server is unavailable', { cause });
    }
  };
}
