import type * as screens from '@app/admin';
import type { ScreenEntry } from './screen-table';

export const adminScreen = (name: keyof typeof screens, path: string): ScreenEntry => ({
  path,
  under: 'Admin',
  load: async () => ({ default: (await import('@app/admin'))[name] }),
});
