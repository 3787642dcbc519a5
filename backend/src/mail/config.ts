import { z } from 'zod';

export const mailConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('Expected the email address that sign-in codes are sent from'),
});

export type MailConfig = z.infer<typeof mailConfigSchema>;
