import { addressSchema } from '@domain/accounts/credentials';
import { inTransaction, openDatabase, type Transaction } from '@server/db/database';
import { migrateDatabase } from '@server/db/migrate';
import { logChange } from '@server/features/audit/audit.queries';
import { updateUser, userByEmail } from '@server/features/me/me.queries';
import { createLogger } from '@server/lib/logger';
import { exitWithError, readSettings, SettingsError, settingsSchema } from '@server/lib/settings';

async function grant(tx: Transaction, email: string): Promise<string> {
  const user = await userByEmail(tx, email);
  if (!user) throw new SettingsError(`No account has the address ${email}. Sign up in the app first.`);
  if (user.role === 'admin') return `${email} is already an admin.`;
  // An account has one role, so a dealer who becomes an admin stops receiving that dealer's requests.
  await updateUser(tx, user.id, {
    role: 'admin',
    dealerStatus: 'none',
    dealerId: null,
    businessNumber: null,
  });
  await logChange(tx, {
    adminId: user.id,
    action: 'Was made an admin from the command line',
    subject: '',
    subjectUserId: user.id,
  });
  return `${email} is now an admin.`;
}

async function main(): Promise<void> {
  const address = addressSchema.safeParse({ email: process.argv[2] });
  if (!address.success) throw new SettingsError('Usage: npm run admin:grant -- EMAIL');
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const log = createLogger('error');
  await migrateDatabase(DATABASE_URL, log);
  const db = openDatabase(DATABASE_URL, log);
  try {
    console.log(await inTransaction(db, (tx) => grant(tx, address.data.email)));
  } finally {
    await db.$client.end();
  }
}

main().catch(exitWithError);
