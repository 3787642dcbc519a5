import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SIGN_IN_CODE_LENGTH } from '@phrasefinch/contract/auth';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

interface ReceivedEmail {
  to: string;
  code: string | undefined;
  subject: string | undefined;
  text: string | undefined;
}

interface MailServerOptions {
  port?: number;
  /** Runs before the email is accepted. A rejection fails the delivery. */
  onEmail?: (email: ReceivedEmail) => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps what it receives in memory and relays nothing. */
export async function startMailServer({ port = 0, onEmail }: MailServerOptions = {}) {
  let emails: ReceivedEmail[] = [];

  async function receiveEmail(stream: SMTPServerDataStream, to: string): Promise<void> {
    const { subject, text } = await simpleParser(stream);
    const email = { to, code: text?.match(CODE_PATTERN)?.[0], subject, text };
    await onEmail?.(email);
    emails.push(email);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) => {
      receiveEmail(stream, envelope.rcptTo[0]?.address ?? '').then(() => callback(), callback);
    },
  });
  server.on('error', (error) => console.warn(`The local SMTP server failed: ${error.message}`));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${address.port}`,
    port: address.port,
    /** Without `to`, returns the latest email to any address. */
    findLatestEmail: (to?: string) => emails.findLast((email) => !to || email.to === to),
    clear: () => {
      emails = [];
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;
