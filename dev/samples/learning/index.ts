import { randomUUID } from 'node:crypto';
import type { CourseEdit } from '@domain/learning/course';
import { accepted } from '../../caller';
import type { SampleContext, SampleSet } from '../sample-set';
import { bed } from './courses/bed';
import { cushions } from './courses/cushions';
import { hoisting } from './courses/hoisting';
import { measuring } from './courses/measuring';
import { posture } from './courses/posture';
import { propelling } from './courses/propelling';
import { tilting } from './courses/tilting';
import { walking } from './courses/walking';
import type { WrittenCourse } from './courses/writing';
import { attend, study } from './history';
import { storeMedia, type Media } from './media';
import { addWebinars, keepOneLive } from './webinars';

// The lessons are model-written samples. No clinician has reviewed them.

/** Each course, with how far the clinician login has got in it. */
const COURSES: { course: WrittenCourse; done?: number; daysAgo?: number }[] = [
  { course: measuring, done: 3, daysAgo: 24 },
  { course: cushions, done: 3, daysAgo: 13 },
  { course: hoisting, done: 1, daysAgo: 6 },
  { course: posture, done: 3, daysAgo: 1 },
  { course: propelling },
  { course: tilting },
  { course: bed },
  { course: walking },
];

function addCourse(
  { as }: SampleContext,
  media: Media,
  id: string,
  { cover, lessons, ...details }: WrittenCourse,
): Promise<CourseEdit> {
  return accepted(
    as.admin.put(`/admin/courses/${id}`, {
      ...details,
      active: true,
      coverUrl: media[cover],
      lessons: lessons.map((lesson) => ({
        ...lesson,
        id: randomUUID(),
        blocks: lesson.blocks.map((block) => ('url' in block ? { ...block, url: media[block.url] } : block)),
      })),
    }),
  );
}

export const learning: SampleSet = {
  async add(context) {
    const media = await storeMedia(context.services.db);
    for (const { course, done = 0, daysAgo = 0 } of COURSES) {
      const id = randomUUID();
      const { lessons } = await addCourse(context, media, id, course);
      await study(context, id, lessons.slice(0, done), daysAgo);
    }

    const webinars = await addWebinars(context, media);
    await attend(context, webinars['pressure-maps'], [
      ['clinician', 57],
      ['dealer', 48],
      ['nzDealer', 21],
    ]);
    for (const who of ['clinician', 'dealer', 'pendingDealer'] as const) {
      await accepted(context.as[who].put(`/webinars/${webinars['funding-reports'].id}/registration`));
    }
  },
  refresh: keepOneLive,
};
