import { dealers } from '@server/features/dealers/dealers.tables';

/** A verified dealer in Sydney, unless `fields` says otherwise. */
export async function addDealer({ db }, fields = {}) {
  const usual = {
    name: 'Test Mobility',
    region: 'AU-NSW',
    lat: -33.87,
    lng: 151.2,
    phone: '02 5550 0101',
    verified: true,
  };
  const [dealer] = await db
    .insert(dealers)
    .values({ ...usual, ...fields })
    .returning();
  return dealer;
}
