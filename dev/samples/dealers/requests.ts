import { randomUUID } from 'node:crypto';
import { and, eq, lt } from 'drizzle-orm';
import { criteriaFor, fitOf } from '@domain/catalogue/fit';
import type { Product } from '@domain/catalogue/product';
import { sizeLabel } from '@domain/catalogue/sizes';
import { latestMeasures } from '@domain/clients/measures';
import { dayOf, plusDays } from '@domain/dates';
import type { Dealer } from '@domain/dealers/dealer';
import type { Stored } from '@domain/records/collections';
import type { Paged } from '@domain/schema';
import { trialRequestSchema, type TrialAnswer } from '@domain/trials/trial';
import { notifications } from '@server/features/notifications/notifications.tables';
import { answerTrial } from '@server/features/trials/trials.answer';
import { sendTrial } from '@server/features/trials/trials.send';
import { found } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { accepted } from '../../caller';
import type { SampleContext } from '../sample-set';

type Step = Pick<TrialAnswer, 'reply' | 'outcome'> & { daysAgo: number; trialInDays?: number };
type Sample = {
  client: string;
  sku: string;
  daysAgo: number;
  message: string;
  kind?: 'support';
  steps: Step[];
};

const SAMPLES: Sample[] = [
  {
    client: 'Keith Brannigan',
    sku: 'MOB-101',
    daysAgo: 26,
    message:
      'Needs a chair that his wife can lift into a hatchback. Home is in Earlwood, with one step at the front.',
    steps: [
      { daysAgo: 25, trialInDays: -19, reply: 'We will bring it with anti-tips and a portable ramp.' },
      {
        daysAgo: 13,
        outcome: 'suitable',
        reply: 'The trial went well and it fits the boot. A quote is on its way to you.',
      },
    ],
  },
  {
    client: 'Dorothy Whitlock',
    sku: 'TRA-301',
    kind: 'support',
    daysAgo: 15,
    message:
      'The hoist stops halfway through a lift, even after charging overnight. It is used four times a day.',
    steps: [
      {
        daysAgo: 15,
        trialInDays: -14,
        reply: 'Please stop using it. A technician will be there tomorrow with a loan hoist.',
      },
      {
        daysAgo: 14,
        outcome: 'resolved',
        reply: 'The battery was replaced and the hoist passed its load test.',
      },
    ],
  },
  {
    client: 'Aroha Te Rangi',
    sku: 'MOB-106',
    daysAgo: 6,
    message:
      'Looking at a first powered chair, with the joystick on the left. We need to try a narrow hallway and a bus ramp.',
    steps: [
      {
        daysAgo: 5,
        trialInDays: 7,
        reply: 'Our demonstration chair is back next week. I will move the joystick before we come.',
      },
    ],
  },
  {
    client: 'Giuseppe Marchetti',
    sku: 'SEA-205',
    daysAgo: 4,
    message:
      'He can no longer rise from his armchair without help. Could we try this at home in Leichhardt? Mornings are best.',
    steps: [],
  },
  {
    client: 'Margaret Ellery',
    sku: 'PRE-401',
    daysAgo: 2,
    message:
      'Pressure risk has risen and she now sits for most of the day. A two-week trial at home in Marrickville, please.',
    steps: [
      {
        daysAgo: 1,
        trialInDays: 5,
        reply: 'I can be there at 10 am with two sizes, and will show the carers how to check the inflation.',
      },
    ],
  },
];

const HOUR = 3_600_000;

/** Requests from the clinician to the Sydney dealer, made by the server's own code with its clock turned back. */
export async function addRequests({ services, as: { clinician, dealer } }: SampleContext): Promise<void> {
  const list = async <T>(path: string): Promise<T[]> => (await accepted<Paged<T>>(clinician.get(path))).items;
  const earlier = (days: number, hours: number): Services => ({
    ...services,
    now: () => new Date(services.now().getTime() - (days * 24 + hours) * HOUR),
  });
  const inDays = (days: number): string => plusDays(dayOf(services.now()), days);
  const clients = await list<Stored<'clients'>>('/clients');
  const products = await list<Product>('/products');
  const { id: dealerId } = found(
    (await list<Dealer>('/dealers')).find(({ repName }) => repName === dealer.user.name),
    'dealer',
  );

  for (const { client, sku, daysAgo, steps, ...written } of SAMPLES) {
    const id = randomUUID();
    const clientId = found(
      clients.find(({ displayName }) => displayName === client),
      'client',
    ).id;
    const product = products.find((listed) => listed.sku === sku);
    const measures = criteriaFor([], latestMeasures(await list(`/measurements?clientId=${clientId}`)));
    const size = product && fitOf(product, measures).size;
    const request = trialRequestSchema.parse({
      ...written,
      dealerId,
      clientId,
      measures,
      productId: product?.id,
      size: size && sizeLabel(size),
      preferredFrom: inDays(1 - daysAgo),
      preferredTo: inDays(14 - daysAgo),
      callbackPhone: '0491 570 156',
    });
    await sendTrial(earlier(daysAgo, 3), clinician.user, id, request);
    for (const { daysAgo: answeredAgo, trialInDays, ...answer } of steps) {
      await answerTrial(earlier(answeredAgo, 1), { ...dealer.user, dealerId }, id, {
        ...answer,
        status: answer.outcome ? 'closed' : 'acknowledged',
        trialDate: trialInDays === undefined ? undefined : inDays(trialInDays),
      });
    }
  }
  await services.db
    .update(notifications)
    .set({ readAt: notifications.sentAt })
    .where(and(eq(notifications.topic, 'trial'), lt(notifications.sentAt, earlier(4, 12).now())));
}
