import type { Logger } from 'pino';
import { openDatabase, type Database } from '../db/database';
import { createLogger } from './logger';
import { smtpMailer, type Mailer, type SmsSender } from './mailer';
import { createPdfRenderer, type PdfRenderer } from './pdf';
import type { PushSender } from './push';
import type { Settings } from './settings';

/** Everything that routes and jobs reach the outside world through. */
export type Services = {
  settings: Settings;
  log: Logger;
  db: Database;
  mailer: Mailer;
  sms?: SmsSender;
  push?: PushSender;
  pdf: PdfRenderer;
  now: () => Date;
};

export type HandIns = Partial<Pick<Services, 'log' | 'mailer' | 'sms' | 'push' | 'pdf' | 'now'>>;

export function openServices(settings: Settings, handIns: HandIns = {}): Services {
  const log = handIns.log ?? createLogger(settings.LOG_LEVEL);
  return {
    settings,
    log,
    db: openDatabase(settings.DATABASE_URL, log),
    mailer: smtpMailer(settings),
    pdf: createPdfRenderer(settings.CHROMIUM_PATH),
    now: () => new Date(),
    ...handIns,
  };
}

export async function closeServices({ db, pdf }: Services): Promise<void> {
  await Promise.all([db.$client.end(), pdf.close()]);
}
