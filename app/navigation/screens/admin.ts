import type { ScreenTable } from './screen-table';

export const adminScreens: ScreenTable = {};
