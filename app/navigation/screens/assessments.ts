import type { ScreenTable } from './screen-table';

export const assessmentScreens: ScreenTable = {};
