import type { ScreenTable } from './screen-table';

export const learningScreens: ScreenTable = {};
