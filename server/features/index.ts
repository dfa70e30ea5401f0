import type { Feature } from '../lib/feature';
import type { Job } from '../lib/jobs';
import { sendMail } from '../lib/mail';
import { sendCode, sweepExpired } from './auth/auth.jobs';
import { authRoutes } from './auth/auth.routes';
import { fileRoutes } from './files/files.routes';
import { healthRoutes } from './health/health.routes';
import { meRoutes } from './me/me.routes';
import { accountFeature } from './account';
import { adminFeature } from './admin';
import { catalogueFeature } from './catalogue';
import { cpdFeature } from './cpd';
import { dealersFeature } from './dealers';
import { learningFeature } from './learning';
import { notificationsFeature } from './notifications';
import { recordsFeature } from './records';
import { reportsFeature } from './reports';
import { trialsFeature } from './trials';
import { verificationFeature } from './verification';
import { wordingFeature } from './wording';

export const features: Feature[] = [
  { routes: [healthRoutes, authRoutes, meRoutes, fileRoutes], jobs: [sendMail, sendCode, sweepExpired] },
  accountFeature,
  recordsFeature,
  wordingFeature,
  catalogueFeature,
  verificationFeature,
  dealersFeature,
  trialsFeature,
  reportsFeature,
  learningFeature,
  cpdFeature,
  notificationsFeature,
  adminFeature,
];

export const jobs: Job[] = features.flatMap((feature) => feature.jobs ?? []);
