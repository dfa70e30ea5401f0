import type { ScreenTable } from './screen-table';

export const reportScreens: ScreenTable = {};
