import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { admin } from './en/admin';
import { assessments } from './en/assessments';
import { auth } from './en/auth';
import { catalogue } from './en/catalogue';
import { clients } from './en/clients';
import { common } from './en/common';
import { cpd } from './en/cpd';
import { dealers } from './en/dealers';
import { home } from './en/home';
import { learning } from './en/learning';
import { lock } from './en/lock';
import { notifications } from './en/notifications';
import { reports } from './en/reports';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { templates } from './en/templates';
import { trials } from './en/trials';

const en = {
  common,
  auth,
  lock,
  home,
  clients,
  assessments,
  templates,
  sync,
  catalogue,
  dealers,
  trials,
  reports,
  learning,
  cpd,
  notifications,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    // The admin console adds its own words when it loads.
    resources: typeof en & { admin: typeof admin };
  }
}

export const i18n = createInstance();

// React escapes what it draws, so i18next must not do it as well.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
