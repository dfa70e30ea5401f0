import * as z from 'zod';
import {
  courseSchema,
  fullCourseSchema,
  studyReportSchema,
  studyResultSchema,
} from '@domain/learning/course';
import { id, paged } from '@domain/schema';
import type { Api } from '@server/lib/feature';
import { idParams as params } from '@server/lib/paging';
import type { Services } from '@server/lib/services';
import { fullCourseFor, listCourses } from './courses.queries';
import { recordStudy } from './courses.study';

const config = { access: 'user' } as const;

export function courseRoutes(api: Api, { db, now }: Services): void {
  api.get(
    '/courses',
    {
      config,
      schema: { querystring: z.object({ after: id.optional() }), response: { 200: paged(courseSchema) } },
    },
    ({ user, query }) => listCourses(db, user.id, query.after),
  );

  api.get('/courses/:id', { config, schema: { params, response: { 200: fullCourseSchema } } }, (request) =>
    fullCourseFor(db, request.user.id, request.params.id),
  );

  api.post(
    '/courses/:id/progress',
    { config, schema: { params, body: studyReportSchema, response: { 200: studyResultSchema } } },
    (request) => recordStudy(db, request.user.id, request.params.id, request.body, now()),
  );
}
