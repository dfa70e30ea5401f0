import { eq, gt } from 'drizzle-orm';
import * as z from 'zod';
import { dealerSchema, placeSchema, postcodeSchema, type PostcodeAnswer } from '@domain/dealers/dealer';
import { COUNTRIES, countryOf, type Country } from '@domain/regions';
import { id, oneOf, paged } from '@domain/schema';
import type { Queryable } from '@server/db/database';
import type { Api } from '@server/lib/feature';
import { idParams, pageOf } from '@server/lib/paging';
import { found, Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { placeOfPostcode } from './dealers.postcodes';
import { listedDealer, listedDealers } from './dealers.queries';
import { dealers } from './dealers.tables';

const PAGE_SIZE = 500;

// There is no way to ask by position: the app sorts by distance, so a position never leaves the device.
const querystring = z.object({
  postcode: postcodeSchema.optional(),
  /** The caller's own, unless given. Hundreds of postcodes exist in both countries. */
  country: oneOf(COUNTRIES).optional(),
  after: id.optional(),
});

const directory = paged(dealerSchema).extend({
  place: placeSchema.optional(),
  namesake: placeSchema.nullish(),
});

async function searchPostcode(db: Queryable, postcode: string, country: Country): Promise<PostcodeAnswer> {
  const place = placeOfPostcode(postcode, country);
  if (!place) {
    throw new Refusal(
      404,
      'unknown_postcode',
      `We do not know the postcode ${postcode} in ${COUNTRIES[country]}.`,
    );
  }
  return {
    place,
    namesake: placeOfPostcode(postcode, country === 'AU' ? 'NZ' : 'AU'),
    items: await listedDealers(db, eq(dealers.region, place.region)),
  };
}

export function dealerRoutes(api: Api, { db }: Services): void {
  api.get(
    '/dealers',
    { config: { access: 'user' }, schema: { querystring, response: { 200: directory } } },
    async ({ user, query: { postcode, country = countryOf(user.region ?? 'AU-NSW'), after } }) => {
      if (postcode) return { ...(await searchPostcode(db, postcode, country)), next: null };
      const rows = await listedDealers(db, after ? gt(dealers.id, after) : undefined, PAGE_SIZE + 1);
      return pageOf(rows, PAGE_SIZE, (last) => last.id);
    },
  );

  api.get(
    '/dealers/:id',
    { config: { access: 'user' }, schema: { params: idParams, response: { 200: dealerSchema } } },
    async ({ params }) => found(await listedDealer(db, params.id), 'dealer'),
  );
}
