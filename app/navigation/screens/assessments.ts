import type * as screens from '@app/assessing';
import { adminScreen } from './admin-screen';
import type { ScreenTable } from './screen-table';

const loading =
  <Name extends keyof typeof screens>(name: Name) =>
  async (): Promise<{ default: (typeof screens)[Name] }> => ({
    default: (await import('@app/assessing'))[name],
  });

export const assessmentScreens: ScreenTable = {
  Tools: { path: 'tools', under: 'Tools', load: loading('Tools') },
  Assess: { path: 'assess/:tool', under: 'Tools', load: loading('Assess') },
  QuickResult: { path: 'quick/:series', under: 'Tools', load: loading('QuickResult') },
  Result: { path: 'assessments/:assessmentId', under: 'Clients', load: loading('Result') },
  NewTemplate: { path: 'templates/new', under: 'Tools', load: loading('NewTemplate') },
  EditTemplate: { path: 'templates/:templateId', under: 'Tools', load: loading('EditTemplate') },
  AdminWording: adminScreen('AdminWording', 'admin/wording'),
};
