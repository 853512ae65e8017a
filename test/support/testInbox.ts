import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { generate as generateCertificate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from '@/server/services/smtpMailer';

import { waitUntil } from './waitUntil';

interface ReceivedMail {
  recipients: string[];
  isEncrypted: boolean;
  /** Headers and body, as transmitted. */
  source: string;
}

/** Starts a real SMTP server on loopback, with STARTTLS and a certificate of its own. */
export async function startTestInbox(smtpServerOptions = {}) {
  const certificate = await generateCertificate([{ name: 'commonName', value: 'Test inbox' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const directory = await mkdtemp(path.join(tmpdir(), 'chalkbid-inbox-'));
  const caFile = path.join(directory, 'certificate.pem');
  await writeFile(caFile, certificate.cert);

  const unreadMail: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    key: certificate.private,
    cert: certificate.cert,
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 1000,
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      unreadMail.push({ recipients, isEncrypted: session.secure, source: await readText(stream) });
      callback();
    },
    ...smtpServerOptions,
  });
  // Emitted when a client rejects the certificate. The client reports that failure.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  const sender = 'Chalkbid <no-reply@example.com>';

  /** Waits for the oldest unread mail to `email`, and removes it from the inbox. */
  async function takeMail(email: string): Promise<ReceivedMail> {
    const mail = await waitUntil(() => unreadMail.find((item) => item.recipients.includes(email)));
    unreadMail.splice(unreadMail.indexOf(mail), 1);
    return mail;
  }

  return {
    /** The production mailer, addressed to this inbox: `startTestServer({ mailer })`. */
    mailer: createSmtpMailer({ url, sender, caFile }),
    /** The settings that address a server process to this inbox. */
    environment: { SMTP_URL: url, MAIL_FROM: sender, SMTP_CA_FILE: caFile },
    unreadMail,
    takeMail,
    async takeResetCode(email: string): Promise<string> {
      return /Your code is (\d{8})\b/.exec((await takeMail(email)).source)[1];
    },
    async stop() {
      await new Promise((resolve) => smtpServer.close(resolve));
      await rm(directory, { recursive: true });
    },
  };
}
