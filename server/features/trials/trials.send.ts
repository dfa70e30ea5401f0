import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { keysOf } from '@domain/terms';
import { clientRefOf } from '@domain/trials/sharing';
import { trialProblems, type Trial, type TrialRequest } from '@domain/trials/trial';
import { asOwner, type Transaction } from '@server/db/database';
import { found, invalid, Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { unpricedProducts } from '../catalogue/catalogue.queries';
import { listedDealer } from '../dealers/dealers.queries';
import type { UserRow } from '../me/me.tables';
import { lockRecords, readRecord } from '../records/records.queries';
import { tellOf } from './trials.notices';
import { readTrial, sentBy } from './trials.queries';
import { trialRequests } from './trials.tables';

async function checkDealer(tx: Transaction, dealerId: string): Promise<void> {
  const dealer = await listedDealer(tx, dealerId);
  if (!dealer) throw invalid({ dealerId: 'That dealer is not in the directory. Choose another.' });
  if (dealer.takesRequests) return;
  const instead = dealer.phone ? `Call them on ${dealer.phone}, or choose` : 'Choose';
  throw invalid({ dealerId: `${dealer.name} does not take requests here yet. ${instead} another dealer.` });
}

async function nameOfProduct(tx: Transaction, productId: string): Promise<string> {
  const [product] = await unpricedProducts(tx, [productId]);
  if (!product?.active) throw invalid({ productId: 'That product is not in the catalogue. Choose another.' });
  return product.name;
}

/** Makes the request once, however often the same one arrives. */
export function sendTrial(
  services: Services,
  user: UserRow,
  id: string,
  request: TrialRequest,
): Promise<Trial> {
  const now = services.now();
  const asked = { ...request, clientRef: clientRefOf(id, request) };
  return asOwner(services.db, user.id, async (tx) => {
    // Holds back a second tap, and the client's deletion, until this request is in place.
    await lockRecords(tx, user.id);
    const [earlier] = await tx
      .select()
      .from(trialRequests)
      .where(and(eq(trialRequests.id, id), sentBy(user)));
    if (earlier) {
      if (keysOf(asked).every((field) => isDeepStrictEqual(asked[field], earlier[field])))
        return readTrial(tx, user, id);
      throw new Refusal(
        409,
        'already_sent',
        'This request reached the dealer before you changed it, and is under Trial requests. Sending again makes a second one.',
      );
    }

    // UTC is behind both countries, so nobody's today is refused.
    const problems = trialProblems(request, now.toISOString().slice(0, 10));
    if (Object.keys(problems).length > 0) throw invalid(problems);
    await checkDealer(tx, request.dealerId);
    if (request.clientId && !(await readRecord(tx, user.id, 'clients', request.clientId))) {
      throw invalid({
        clientId: 'That client was deleted or has not synced yet. Try again, or send without them.',
      });
    }
    const productName = request.productId && (await nameOfProduct(tx, request.productId));
    const [made] = await tx
      .insert(trialRequests)
      .values({ ...asked, id, userId: user.id, productName, createdAt: now, updatedAt: now })
      .onConflictDoNothing()
      .returning({ id: trialRequests.id });
    const trial = await readTrial(tx, user, found(made, 'request').id);
    await tellOf(tx, services, 'sent', trial);
    return trial;
  });
}
