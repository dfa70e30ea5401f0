import * as z from 'zod';
import { tableOf, tableQuerySchema } from '@domain/admin/table';
import { MEGABYTE } from '@domain/admin/uploads';
import { courseEditSchema, courseRowSchema } from '@domain/learning/course';
import type { Api } from '@server/lib/feature';
import { idParams as params } from '@server/lib/paging';
import type { Services } from '@server/lib/services';
import { courseTable, courseToEdit, deleteCourse, saveCourse } from './courses.admin';

const config = { access: 'admin' } as const;
const querystring = tableQuerySchema.extend({ show: z.enum(['all', 'published', 'hidden']).default('all') });
const response = { 200: courseEditSchema };

export function courseAdminRoutes(api: Api, { db }: Services): void {
  api.get(
    '/admin/courses',
    { config, schema: { querystring, response: { 200: tableOf(courseRowSchema) } } },
    ({ query }) => courseTable(db, query, query.show === 'all' ? undefined : query.show === 'published'),
  );

  api.get('/admin/courses/:id', { config, schema: { params, response } }, (request) =>
    courseToEdit(db, request.params.id),
  );

  api.put(
    '/admin/courses/:id',
    { config, bodyLimit: 2 * MEGABYTE, schema: { params, body: courseEditSchema, response } },
    async ({ user, params: { id }, body }) => {
      await saveCourse(db, user.id, id, body);
      return body;
    },
  );

  api.delete('/admin/courses/:id', { config, schema: { params } }, async (request, reply) => {
    await deleteCourse(db, request.user.id, request.params.id);
    return reply.code(204).send();
  });
}
