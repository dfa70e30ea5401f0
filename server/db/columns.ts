import { sql } from 'drizzle-orm';
import {
  customType,
  pgPolicy,
  timestamp,
  type AnyPgColumn,
  type PgPolicy,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

/** Milliseconds, like `Date`, so that a value read back equals the one stored. */
export const moment = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Row-level security for a table whose rows are reached only through `asOwner`. */
export const ownerOnly = (owner: AnyPgColumn): PgPolicy =>
  pgPolicy('owner_only', { using: sql`${owner} = nullif(current_setting('app.owner_id', true), '')::uuid` });
