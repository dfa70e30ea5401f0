import type { ScreenTable } from './screen-table';

export const accountScreens: ScreenTable = {};
