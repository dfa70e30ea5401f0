import type { ScreenTable } from './screen-table';

export const syncScreens: ScreenTable = {};
