import cors from '@fastify/cors';
import { buildApp } from '@server/app';
import { migrateDatabase } from '@server/db/migrate';
import type { Mail } from '@server/lib/mailer';
import { openServices } from '@server/lib/services';
import { exitWithError, readSettings, settingsSchema } from '@server/lib/settings';
import { serveWebApp } from '@server/lib/web';
import { serve } from '@server/start';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './database';
import { LOGINS, PASSWORD } from './logins';
import { showMailbox, startMailbox } from './mailbox';
import { addSamples } from './samples';

// WEB_FOLDER serves an exported web app from this server in place of Expo's, as the browser tests do.
const WEB_FOLDER = process.env.WEB_FOLDER;
const WEB_PORT = process.env.RCT_METRO_PORT ?? '8081';
const PORT = process.env.PORT ?? '4000';
const SMTP_URL = process.env.SMTP_URL;

function printMail({ to, subject, text }: Mail): void {
  console.log(`Mail to ${to}: ${subject} ${text.match(/(?<=code is )\d{6}/) ?? ''}`);
}

async function main(): Promise<void> {
  await createDevDatabaseIfMissing();
  const mailbox = SMTP_URL ? undefined : await startMailbox({ onMail: printMail });
  const settings = readSettings(settingsSchema, {
    DATABASE_URL: DEV_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${WEB_FOLDER ? PORT : WEB_PORT}`,
    AUTH_SECRET: 'known to everyone, so fit only for development',
    MAIL_FROM: 'Plumbline <hello@plumbline.test>',
    LOG_LEVEL: 'warn',
    ...process.env,
    SMTP_URL: mailbox?.smtpUrl ?? SMTP_URL,
  });
  const services = openServices(settings);
  await migrateDatabase(settings.DATABASE_URL, services.log);

  const app = await buildApp(services, async (root) => {
    // Expo serves the app from another port of whichever host name reaches this computer.
    await root.register(cors, {
      origin: new RegExp(`:${WEB_PORT}$`),
      credentials: true,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['date', 'content-disposition', 'x-plumbline-epoch', 'x-plumbline-time'],
      maxAge: 600,
    });
    if (mailbox) showMailbox(root, mailbox);
    if (WEB_FOLDER) await serveWebApp(root, WEB_FOLDER);
  });
  await addSamples(app, services);
  await serve(app, services);

  console.log(`\nPlumbline  ${settings.PUBLIC_URL}\nAPI        http://localhost:${PORT}/api`);
  if (mailbox) console.log(`Mailbox    http://localhost:${PORT}/mailbox`);
  console.log(`\nTest logins, each with the password ${PASSWORD}`);
  for (const { email, about } of Object.values(LOGINS)) console.log(`  ${email.padEnd(27)}${about}`);
}

main().catch(exitWithError);
