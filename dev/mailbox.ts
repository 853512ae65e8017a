import type { Mailer } from '@/server/services/mailer';

/** Prints each message to the terminal instead of sending it. */
export const terminalMailbox: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\n--- E-mail to ${to}: ${subject} ---\n${text}\n---\n`);
  },
};
