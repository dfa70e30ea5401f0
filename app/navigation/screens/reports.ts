import type { ScreenTable } from './screen-table';

export const reportScreens: ScreenTable = {
  Reports: { path: 'reports', under: 'Reports', load: () => import('@app/reports') },
  NewReport: { path: 'reports/new', under: 'Reports', load: () => import('@app/new-report') },
  Report: { path: 'reports/:reportId', under: 'Reports', load: () => import('@app/report') },
};
