import { dealerEditorSchema, type DealerFields } from '@domain/dealers/dealer';
import { countryOf, REGIONS } from '@domain/regions';
import { fold } from '@domain/text';
import { placeOfPostcode } from '../../dealers/dealers.postcodes';
import { dealers } from '../../dealers/dealers.tables';
import { RowProblem, type Fields, type Kept, type Subject } from './subject';

const nameOf = ({ name = '' }: Fields): string => fold(String(name));

export const dealerSubject: Subject = {
  name: 'dealers',
  table: dealers,
  schema: dealerEditorSchema,
  keyOf: (given) => `${nameOf(given)} ${given.postcode ?? ''}`,

  // Branches of a chain share a name, so the postcode tells them apart.
  finder(kept) {
    const byId = new Map<unknown, Kept>(kept.map((dealer) => [dealer.plumblineId, dealer]));
    const byName = new Map<string, Kept[]>(kept.map((dealer) => [nameOf(dealer), []]));
    for (const dealer of kept) byName.get(nameOf(dealer))?.push(dealer);
    return (given) => {
      if (byId.has(given.plumblineId)) return byId.get(given.plumblineId);
      const namesakes = byName.get(nameOf(given)) ?? [];
      const here = namesakes.filter(({ postcode }) => postcode === given.postcode);
      const [dealer, another] =
        here.length > 0 ? here : namesakes.filter(({ postcode }) => !postcode || !given.postcode);
      if (another)
        throw new RowProblem('Several dealers have this name. Give the postcode, or start from an export.');
      return dealer;
    };
  },

  /** A new dealer, or one with a new postcode, stands at that postcode's centre unless the row moves it itself. */
  derive(given, before) {
    const { region, postcode, lat, lng } = { ...before, ...given } as Partial<DealerFields>;
    const isPlaced = lat !== before?.lat || lng !== before?.lng;
    const hasMoved = !before || (postcode && before.postcode && postcode !== before.postcode);
    if (isPlaced || !hasMoved || !region) return {};
    if (!postcode)
      throw new RowProblem('Give a postcode, or a latitude and longitude, to place it on the map.');
    const place = placeOfPostcode(postcode, countryOf(region));
    if (place?.region !== region) {
      throw new RowProblem(
        `Postcode “${postcode}”: We do not know it in ${REGIONS[region]}. Correct it or the region, or give a latitude and longitude.`,
      );
    }
    // An export carries the old position. Replacing it would make a second import of the same file move it back.
    if ('lat' in given)
      throw new RowProblem(
        `Postcode “${postcode}”: It is new, but the position is the old one. Clear the latitude and longitude, or change them.`,
      );
    return { lat: place.lat, lng: place.lng };
  },
};
