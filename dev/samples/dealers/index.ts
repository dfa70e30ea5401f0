import { eq } from 'drizzle-orm';
import { fold } from '@domain/text';
import { dealers as directory } from '@server/features/dealers/dealers.tables';
import { users } from '@server/features/me/me.tables';
import type { SampleSet } from '../sample-set';
import { DIRECTORY } from './directory';
import { addRequests } from './requests';

export const dealers: SampleSet = {
  async add(context) {
    const { services, as } = context;
    const listed = await services.db.insert(directory).values(DIRECTORY).returning();
    // Each representative gets an account. Two of them are test logins already.
    for (const { id: dealerId, repName: name, region } of listed.filter(({ verified }) => verified)) {
      const { id, ...login } = (region.startsWith('NZ') ? as.nzDealer : as.dealer).user;
      const email = `${fold(name).replaceAll(' ', '.')}@dealers.plumbline.test`;
      await (name === login.name
        ? services.db.update(users).set({ dealerId }).where(eq(users.id, id))
        : services.db.insert(users).values({ ...login, name, email, region, dealerId }));
    }
    await addRequests(context);
  },
};
