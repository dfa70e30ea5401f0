import * as z from 'zod';
import { cpdHours } from '../records/cpd';
import { between, day, id, instant, line, oneOf } from '../schema';
import { pictureUrl, videoUrl } from './fields';
import { instantOf, wallClock } from './schedule';
import { SCHEDULE_ZONES, WEBINAR_STATUSES } from './terms';

const details = z.object({
  title: line(120).min(1, 'Give the webinar a title.'),
  presenter: line(120).min(1, 'Name the presenter.'),
  summary: line(2000),
  durationMin: between(10, 480, 'minutes').int(),
  cpdHours,
  roomName: line(80).regex(/^[\w-]+$/, 'Use letters, digits and hyphens, such as seating-clinic.'),
  recordingUrl: videoUrl.nullable(),
  coverUrl: pictureUrl.nullable(),
  /** An inactive webinar is a draft or withdrawn: it is not listed and sends no reminders. */
  active: z.boolean(),
});

const TIME_HELP = 'Enter a time with am or pm, such as 2:30 pm.';

const start = z.object({
  day: day.refine((value) => value.startsWith('20'), 'Enter a date in this century.'),
  time: z.iso.time({ precision: -1, error: TIME_HELP }),
  timeZone: oneOf(SCHEDULE_ZONES),
});

/** What the admin's editor saves. The start is a clock time in a zone, from which the server finds the instant. */
export const webinarEditSchema = details
  .extend(start.shape)
  .refine(
    (edit) => !start.safeParse(edit).success || wallClock(instantOf(edit), edit.timeZone).time === edit.time,
    { path: ['time'], message: 'Clocks skip that time for daylight saving. Choose another.' },
  );
export type WebinarEdit = z.infer<typeof webinarEditSchema>;

const scheduled = details.extend({ id, startsAt: instant, status: oneOf(WEBINAR_STATUSES) });

export const webinarRowSchema = scheduled.extend({
  ...start.shape,
  registered: z.int(),
  attended: z.int(),
  credited: z.int(),
});
export type WebinarRow = z.infer<typeof webinarRowSchema>;

/** A webinar with the caller's own part in it. */
export const webinarSchema = scheduled.extend({
  registered: z.boolean(),
  secondsAttended: z.int(),
  certificateId: id.nullable(),
});
export type Webinar = z.infer<typeof webinarSchema>;

export const attendeeSchema = z.object({
  id,
  name: z.string(),
  email: z.string(),
  registered: z.boolean(),
  secondsAttended: z.int(),
  credited: z.boolean(),
});
export type Attendee = z.infer<typeof attendeeSchema>;
