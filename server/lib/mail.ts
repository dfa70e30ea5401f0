import type { Queryable } from '../db/database';
import { enqueue, type Job } from './jobs';
import type { Mail } from './mailer';

export const sendMail: Job<Mail> = {
  name: 'send_mail',
  run: ({ mailer }, mail) => mailer.send(mail),
};

/** Mail goes through the job queue, so an outage at the mail server loses none and holds up no request. */
export const queueMail = (db: Queryable, mail: Mail): Promise<void> => enqueue(db, sendMail, mail);
