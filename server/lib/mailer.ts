import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

/** Plain text only, so that nothing a user typed can become markup. It never holds a clinical detail. */
export type Mail = { to: string; subject: string; text: string };

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Plumbline stores no mobile numbers. An operator who has them can hand this in to text each code as well. */
export interface SmsSender {
  send(message: { accountEmail: string; text: string }): Promise<void>;
}

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(
    { url: SMTP_URL, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 },
    { from: MAIL_FROM },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
