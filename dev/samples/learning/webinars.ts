import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { eq } from 'drizzle-orm';
import { v5 } from 'uuid';
import { wallClock } from '@domain/learning/schedule';
import type { WebinarEdit, WebinarRow } from '@domain/learning/webinar';
import { webinars } from '@server/features/webinars/webinars.tables';
import type { Services } from '@server/lib/services';
import { accepted } from '../../caller';
import type { SampleContext } from '../sample-set';
import { COVERS } from './art/covers';
import { CAST } from './art/people';
import { poster } from './art/posters';
import { storePicture, type Media } from './media';

type Written = Pick<WebinarEdit, 'title' | 'presenter' | 'summary'> &
  Partial<WebinarEdit> & { inDays: number; cover: string };

// Every presenter is made up.
const HANA = 'Hana Te Awhe, occupational therapist';
const GRACE = 'Grace Liang, physiotherapist';
const DANIEL = 'Daniel Okoro, rehabilitation engineer';
const RUTH = 'Ruth Calloway, wound care nurse';

/** By room name. */
const WEBINARS = {
  'seating-clinic': {
    title: 'Seating clinic: tilt or recline?',
    presenter: HANA,
    summary:
      'Three people, three reasons for leaning back. We work through who needs tilt, who needs recline and who needs both, and how to teach the order that keeps the pelvis in place.',
    inDays: 0,
    cover: poster('#cfeee6', CAST.mere, COVERS.tilting),
  },
  'funding-reports': {
    title: 'Writing a justification a funder can follow',
    presenter: HANA,
    summary:
      'Why requests come back with questions, and how to answer them in advance. We rewrite a weak report together, linking each goal to a finding, a feature and a trial result.',
    inDays: 5,
    cover: poster('#fdeeb8', CAST.mere, COVERS.posture),
  },
  'small-bathrooms': {
    title: 'Hoisting in small homes',
    presenter: GRACE,
    summary:
      'Narrow doors, thick carpet and a landlord who says no. Floor plans from three homes, and the hoist, gantry or change of routine that worked in each.',
    inDays: 12,
    time: '16:00',
    timeZone: 'Pacific/Auckland',
    durationMin: 45,
    cpdHours: 0.75,
    cover: poster('#fde3d0', CAST.lin, COVERS.hoisting),
  },
  'power-assist': {
    title: 'Power assist: when pushing is no longer enough',
    presenter: DANIEL,
    summary:
      'Rear drives, powered hubs and front attachments compared: what each asks of the user, the frame and the car boot, and what to measure in a trial.',
    inDays: 26,
    time: '19:00',
    durationMin: 90,
    cpdHours: 1.5,
    cover: poster('#e3dcfa', CAST.sam, COVERS.propelling),
  },
  'pressure-maps': {
    title: 'What a pressure map can and cannot tell you',
    presenter: RUTH,
    summary:
      'Reading the shape rather than the colours, comparing cushions fairly, and showing a client what tilt does to the load on the seat.',
    inDays: -9,
    cover: poster('#d3ecfa', CAST.june, COVERS.cushion),
  },
  'night-positioning': {
    title: 'The other twelve hours: posture beyond the chair',
    presenter: GRACE,
    summary:
      'How rest in the chair and rest in bed work together, and how to introduce positioning without costing a household its sleep.',
    inDays: -30,
    cover: poster('#e3dcfa', CAST.lin, COVERS.night),
  },
  'order-forms': {
    title: 'Five order form mistakes, and how to catch them',
    presenter: DANIEL,
    summary:
      'Clearance added twice, a forgotten cushion, and the seat height that powered functions add. A walk through an order form from the workshop’s side.',
    inDays: -58,
    cover: poster('#fde3d0', CAST.sam, COVERS.measuring),
  },
} satisfies Record<string, Written>;

export type SampleWebinars = Record<keyof typeof WEBINARS, WebinarRow>;

const idOf = (roomName: string): string => v5(`plumbline:webinar:${roomName}`, v5.URL);

export async function addWebinars({ services, as }: SampleContext, media: Media): Promise<SampleWebinars> {
  const added = Object.entries<Written>(WEBINARS).map(async ([roomName, { inDays, cover, ...written }]) => {
    const url = `/admin/webinars/${idOf(roomName)}`;
    const webinar = await accepted(
      as.admin.put(url, {
        day: wallClock(addDays(services.now(), inDays), 'Australia/Sydney').day,
        time: '12:30',
        timeZone: 'Australia/Sydney',
        durationMin: 60,
        cpdHours: 1,
        roomName,
        recordingUrl: media.video,
        coverUrl: await storePicture(services.db, roomName, cover),
        active: true,
        ...written,
      }),
    );
    if (inDays < 0) await accepted(as.admin.put(`${url}/status`, { status: 'ended' }));
    return [roomName, webinar];
  });
  return Object.fromEntries(await Promise.all(added));
}

/** The server closes a room that has overrun, so this one starts afresh on every hour. */
export async function keepOneLive({ db, now, log }: Services): Promise<void> {
  async function reopen(): Promise<void> {
    const startsAt = startOfHour(now());
    await db
      .update(webinars)
      .set({ status: 'live', startsAt, liveAt: startsAt })
      .where(eq(webinars.id, idOf('seating-clinic')));
  }
  await reopen();
  setInterval(
    () => reopen().catch((err) => log.warn({ err }, 'the live sample was not reopened')),
    30_000,
  ).unref();
}
