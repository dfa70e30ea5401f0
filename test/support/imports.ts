import { beforeEach } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { startApi } from './api';
import { upload } from './uploads';

export const workbookOf = (rows) => writeExcelFile(rows).toBuffer();

/** An admin who imports and exports products or dealers. Each test starts with none. */
export async function startImports(subject) {
  const api = await startApi();
  const admin = await api.account({ role: 'admin' });
  const post = async (path, file) => (await upload(api, admin, `/admin/${subject}/${path}`, file)).json();
  const clear = () => api.sql(`DELETE FROM ${subject}`);
  beforeEach(async () => void (await clear()));
  return {
    api,
    admin,
    clear,
    preview: (file) => post('import/preview', file),
    apply: (file, fingerprint?) => post(fingerprint ? `import?fingerprint=${fingerprint}` : 'import', file),
    download: async (content, format) =>
      (await admin.get(`/admin/${subject}/${content}?format=${format}`)).rawPayload,
    async stored() {
      const ids = await api.sql(`SELECT id FROM ${subject} ORDER BY name, id`);
      return Promise.all(ids.map(async ({ id }) => (await admin.get(`/admin/${subject}/${id}`)).json()));
    },
  };
}

/** Each refused line's number with its reasons. */
export const refusalsOf = (report) =>
  report.rows
    .filter(({ outcome }) => outcome === 'refused')
    .map(({ line, problems }) => `${line} ${problems.join(' ')}`);
