import type { ScreenTable } from './screen-table';

export const dealerScreens: ScreenTable = {};
