import { readFileSync } from 'node:fs';

import { createTransport } from 'nodemailer';

import type { SmtpConfig } from '../config';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 15_000;

/** Sends over TLS only: from the start for smtps://, or after a mandatory STARTTLS for smtp://. */
export function createSmtpMailer({ url, sender, caFile }: SmtpConfig): Mailer {
  const transport = createTransport({
    url,
    requireTLS: true,
    tls: caFile ? { ca: readFileSync(caFile, 'utf8') } : {},
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // A string recipient would be parsed as an address list, with groups and comments.
      await transport.sendMail({ from: sender, to: { name: '', address: to }, subject, text });
    },
  };
}
