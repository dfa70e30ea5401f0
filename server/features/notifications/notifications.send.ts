import { sql, type SQL } from 'drizzle-orm';
import type { Topic } from '@domain/terms';
import type { Queryable } from '@server/db/database';
import { enqueue } from '@server/lib/jobs';
import { users } from '../me/me.tables';
import { pushNotice } from './notifications.jobs';
import { notifications } from './notifications.tables';

export type Notice = {
  /** Names the event. A user gets one notification for each key, however often it is sent. */
  key: string;
  topic: Topic;
  title: string;
  /** Never a clinical detail. */
  body: string;
  /** The subject's address in the app, such as `/trials/<id>`. */
  link?: string;
  sentAt: Date;
};

/** Those of `audience`, a condition on `users`, who take this topic. */
export const subscribers = (audience: SQL, topic: Topic): SQL =>
  sql`(${audience}) AND ${topic} = ANY(${users.notifyTopics}) AND ${users.deletionRequestedAt} IS NULL`;

/** Puts a notice in each subscriber's inbox and returns how many are new to it. */
export async function notify(db: Queryable, audience: SQL, notice: Notice): Promise<number> {
  const { key, topic, title, body, link, sentAt } = notice;
  const { rowCount } = await db.execute(sql`
    INSERT INTO ${notifications} (user_id, key, topic, title, body, link, sent_at)
    SELECT ${users.id}, ${key}, ${topic}, ${title}, ${body}, ${link ?? null}, ${sentAt}
    FROM ${users} WHERE ${subscribers(audience, topic)}
    ON CONFLICT DO NOTHING`);
  if (rowCount) await enqueue(db, pushNotice, { key });
  return rowCount ?? 0;
}
