import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { aProduct } from '../support/products';
import { newPhone, press } from './support';

const VERIFIED_DEALER = { role: 'dealer', dealerStatus: 'verified' };
const PRICES = { priceAud: 1250, priceNzd: 1410.5 };

async function openProduct(accountFields, productFields) {
  const phone = newPhone(accountFields);
  const product = aProduct(productFields);
  phone.api.route('GET', '/products', () => ({ items: [product], next: null }));
  await phone.launchSignedIn();
  await press('Catalogue', 'link');
  await press(/Test wheelchair/);
  await screen.findByText('Specifications');
  return phone;
}

test('Acceptance check 7: a clinician sees no price', async () => {
  await openProduct({}, {});
  expect(screen.getByText('Pricing for registered dealers')).toBeTruthy();
});

test.each([
  ['AU-NSW', '$1,250.00'],
  ['NZ-AUK', '$1,410.50'],
])('Acceptance check 7: a verified dealer in %s sees %s', async (region, price) => {
  await openProduct({ ...VERIFIED_DEALER, region }, PRICES);
  expect(screen.getByText(price)).toBeTruthy();
});

test('the catalogue opens offline after a restart', async () => {
  const phone = await openProduct({}, {});
  await phone.setOnline(false);
  await phone.launch();
  await press('Catalogue', 'link');
  expect(await screen.findByText('Test wheelchair')).toBeTruthy();
});
