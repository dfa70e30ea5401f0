import type { RouteName } from '@/lib/routes';
import { deferred } from '../deferred';
import type { Destination } from '@/components/destinations';
import { accountScreens } from './account';
import { adminScreens } from './admin';
import { assessmentScreens } from './assessments';
import { catalogueScreens } from './catalogue';
import { clientScreens } from './clients';
import { dealerScreens } from './dealers';
import { learningScreens } from './learning';
import { reportScreens } from './reports';
import type { ScreenEntry } from './screen-table';
import { syncScreens } from './sync';

const tables = [
  clientScreens,
  assessmentScreens,
  syncScreens,
  catalogueScreens,
  dealerScreens,
  reportScreens,
  learningScreens,
  accountScreens,
  adminScreens,
];

export const SCREENS = tables
  .flatMap((table) => Object.entries(table) as [RouteName, ScreenEntry<object>][])
  .map(([name, { path, under, load }]) => ({ name, path, under, component: deferred(load) }));

export const destinationOf = (name: string | undefined): Destination =>
  SCREENS.find((screen) => screen.name === name)?.under ?? 'Home';
