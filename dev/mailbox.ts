import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { FastifyInstance } from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { formatMoment } from '@domain/dates';
import type { Mail } from '@server/lib/mailer';

export type Mailbox = { smtpUrl: string; mails: (Mail & { at: Date })[]; close: () => void };

/** An SMTP server on this computer that delivers nothing. */
export async function startMailbox({
  port = 0,
  onMail,
}: {
  port?: number;
  onMail?: (mail: Mail) => void;
}): Promise<Mailbox> {
  const mails: Mailbox['mails'] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      mails.unshift({ to, subject, text, at: new Date() });
      onMail?.({ to, subject, text });
      done();
    },
  });
  await new Promise<void>((listening) => smtp.listen(port, '127.0.0.1', listening));
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    close: () => smtp.close(),
  };
}

export function showMailbox(app: FastifyInstance, { mails }: Mailbox): void {
  const hidden = { schema: { hide: true } };
  app.get('/mailbox.json', hidden, () => mails);
  app.get('/mailbox', hidden, (_request, reply) => {
    const letters = mails.map(
      ({ to, subject, text, at }) => `To: ${to}\nSent: ${formatMoment(at)}\nSubject: ${subject}\n\n${text}`,
    );
    return reply.header('refresh', '3').send(letters.join(`\n${'─'.repeat(72)}\n\n`) || 'No mail yet.');
  });
}
