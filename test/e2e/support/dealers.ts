import { newAccount, sampleAccount } from './accounts';

export const createDealerApplicant = (profile = {}) =>
  newAccount({ profession: 'dealer_staff', businessNumber: '34999000001', ...profile });

export async function createVerifiedDealer() {
  const [dealer, admin] = await Promise.all([createDealerApplicant(), sampleAccount('admin')]);
  await admin.put(`/admin/dealer-requests/${dealer.user.id}`, { status: 'verified' });
  return dealer;
}

/** The sample product MOB-101: rated to 125 kg and priced at AUD 1,185.00 and NZD 1,342.50. */
export async function findSampleWheelchair(account) {
  const { items } = await account.get('/products');
  return items.find(({ sku }) => sku === 'MOB-101');
}
