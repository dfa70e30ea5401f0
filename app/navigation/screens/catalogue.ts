import type { ScreenTable } from './screen-table';

export const catalogueScreens: ScreenTable = {};
