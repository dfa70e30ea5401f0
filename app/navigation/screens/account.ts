import type { ScreenTable } from './screen-table';

export const accountScreens: ScreenTable = {
  Cpd: { path: 'cpd', under: 'Cpd', load: () => import('@app/cpd') },
  CpdEntry: { path: 'cpd/activity/:entryId?', under: 'Cpd', load: () => import('@app/cpd-entry') },
  Notifications: { path: 'notifications', under: 'Notifications', load: () => import('@app/notifications') },
  Settings: { path: 'settings', under: 'Settings', load: () => import('@app/settings') },
  Profile: { path: 'settings/profile', under: 'Settings', load: () => import('@app/profile') },
  DealerApplication: {
    path: 'settings/dealer',
    under: 'Settings',
    load: () => import('@app/dealer-application'),
  },
  ChangePassword: {
    path: 'settings/password',
    under: 'Settings',
    load: () => import('@app/change-password'),
  },
  Devices: { path: 'settings/devices', under: 'Settings', load: () => import('@app/devices') },
  DeleteAccount: { path: 'settings/delete', under: 'Settings', load: () => import('@app/delete-account') },
  About: { path: 'settings/about', under: 'Settings', load: () => import('@app/about') },
};
