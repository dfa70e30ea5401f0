import { dealerEditorSchema, type DealerFields } from '@domain/dealers/dealer';
import type { DealerService } from '@domain/dealers/services';
import type { Region } from '@domain/regions';

// Every business, street and person here is made up. The phone numbers are ones that Australia reserves for
// fiction. New Zealand has no such range, so its dealers borrow them too.

const KINDS = {
  full: ['trials', 'home_visits', 'custom_seating', 'repairs', 'hire', 'showroom'],
  seating: ['trials', 'custom_seating', 'home_visits'],
  shop: ['trials', 'showroom', 'hire', 'repairs'],
  van: ['trials', 'home_visits', 'repairs'],
  children: ['trials', 'paediatric', 'custom_seating', 'showroom'],
  workshop: ['repairs', 'hire'],
} satisfies Record<string, DealerService[]>;

type Row = [
  name: string,
  suburb: string,
  postcode: string,
  lat: number,
  lng: number,
  kind: keyof typeof KINDS,
  rep: string,
  ...alsoServes: Region[],
];

// prettier-ignore
const ROWS: [Region, Row[]][] = [
  ['AU-NSW', [
    ['Harbourlight Mobility', 'Alexandria', '2015', -33.908, 151.196, 'full', 'Marco Bellini', 'AU-ACT'],
    ['Angophora Seating Studio', 'Artarmon', '2064', -33.814, 151.186, 'seating', 'Leila Haddad'],
    ['Riverbend Living Aids', 'Parramatta', '2150', -33.812, 151.012, 'shop', 'Daniel Okafor'],
    ['Little Wattle Equipment', 'Strathfield', '2135', -33.878, 151.087, 'children', 'Hannah Cho'],
    ['Saltpan Wheelchair Works', 'Hurstville', '2220', -33.964, 151.099, 'workshop', 'Con Pappas'],
    ['Coal River Assistive', 'Newcastle', '2300', -32.931, 151.765, 'full', 'Bronwyn Ellery'],
    ['Escarpment Home Equipment', 'Wollongong', '2500', -34.428, 150.884, 'shop', 'Tom Radovic'],
    ['Wide Plains Mobility', 'Dubbo', '2830', -32.249, 148.612, 'van', 'Kerrie Maddox'],
    ['Big Scrub Rehab Supplies', 'Lismore', '2480', -28.812, 153.283, 'van', 'Joel Fairweather'],
  ]],
  ['AU-ACT', [['Limestone Plains Seating', 'Fyshwick', '2609', -35.327, 149.175, 'full', 'Anika Sorensen', 'AU-NSW']]],
  ['AU-VIC', [
    ['Bluestone Lane Mobility', 'Richmond', '3121', -37.819, 145.003, 'full', 'Nikos Andreou', 'AU-TAS'],
    ['Merri Kids Equipment', 'Preston', '3072', -37.742, 145.008, 'children', 'Thuy Lam'],
    ['Tea Tree Pressure Care', 'Moorabbin', '3189', -37.94, 145.058, 'seating', 'Grace Mwangi'],
    ['You Yangs Living Aids', 'Geelong', '3220', -38.154, 144.355, 'shop', 'Peter Dunstan'],
    ['Ironbark Wheel and Walk', 'Bendigo', '3550', -36.761, 144.283, 'workshop', 'Col Trevaskis'],
    ['Two Banks Mobility', 'Wodonga', '3690', -36.124, 146.884, 'van', 'Shona Whitlock', 'AU-NSW'],
  ]],
  ['AU-QLD', [
    ['Poinciana Rehab Equipment', 'Woolloongabba', '4102', -27.49, 153.036, 'full', 'Mele Tuilagi'],
    ['Curlew Paediatric Seating', 'Chermside', '4032', -27.385, 153.031, 'children', 'Isaac Rowntree'],
    ['Pandanus Mobility', 'Burleigh Heads', '4220', -28.101, 153.433, 'shop', 'Carly Jessop', 'AU-NSW'],
    ['Glasshouse Living Aids', 'Maroochydore', '4558', -26.659, 153.085, 'shop', 'Warren Teague'],
    ['Range Top Equipment Hire', 'Toowoomba', '4350', -27.563, 151.949, 'workshop', 'Di Kessler'],
    ['Dry Tropics Assistive', 'Townsville', '4810', -19.268, 146.803, 'van', 'Noah Mosby'],
    ['Cassowary Coast Mobility', 'Cairns', '4870', -16.926, 145.758, 'full', 'Elena Rossi'],
  ]],
  ['AU-SA', [
    ['Parklands Seating and Mobility', 'Mile End', '5031', -34.926, 138.57, 'full', 'Ruth Lindner', 'AU-NT'],
    ['Quandong Living Aids', 'Salisbury', '5108', -34.762, 138.643, 'shop', 'Farid Rahimi'],
    ['Crater Lakes Equipment', 'Mount Gambier', '5290', -37.828, 140.782, 'van', 'Jess Attwell', 'AU-VIC'],
  ]],
  ['AU-WA', [
    ['Tuart Rehab Equipment', 'Osborne Park', '6017', -31.903, 115.812, 'full', 'Liam Prosser'],
    ['Quenda Kids Mobility', 'Myaree', '6154', -32.041, 115.817, 'children', 'Sunita Nair'],
    ['Peppermint Coast Living Aids', 'Bunbury', '6230', -33.34, 115.648, 'shop', 'Gavin Moir'],
    ['Pindan Mobility Service', 'Broome', '6725', -17.945, 122.228, 'van', 'Tahlia Cox'],
  ]],
  ['AU-TAS', [
    ['Huon Pine Mobility', 'Moonah', '7009', -42.846, 147.301, 'full', 'Fiona Burbury'],
    ['Cataract Home Equipment', 'Launceston', '7250', -41.439, 147.139, 'shop', 'Angus Reel'],
  ]],
  ['AU-NT', [
    ['Monsoon Mobility', 'Winnellie', '0820', -12.428, 130.884, 'full', 'Jarrod Ah Kee'],
    ['Ghost Gum Assistive', 'Alice Springs', '0870', -23.699, 133.872, 'van', 'Marlene Stuart', 'AU-SA'],
  ]],
  ['NZ-AUK', [
    ['Two Harbours Mobility', 'Penrose', '1061', -36.912, 174.816, 'full', 'Ngaire Sutherland', 'NZ-NTL'],
    ['Little Tūī Seating', 'Wairau Valley', '0627', -36.778, 174.742, 'children', 'Sione Fifita'],
  ]],
  ['NZ-WKO', [['Long River Living Aids', 'Hamilton', '3204', -37.789, 175.268, 'shop', 'Hemi Rangiawha']]],
  ['NZ-BOP', [['Pōhutukawa Rehab Supplies', 'Tauranga', '3110', -37.705, 176.155, 'van', 'Kate Brightwell', 'NZ-GIS']]],
  ['NZ-MWT', [['Turbine Hills Equipment', 'Palmerston North', '4410', -40.355, 175.611, 'workshop', 'Ross Gillespie', 'NZ-HKB', 'NZ-TKI']]],
  ['NZ-WGN', [
    ['Southerly Seating and Mobility', 'Newtown', '6021', -41.312, 174.779, 'full', 'Aroha Winiata', 'NZ-MBH'],
    ['Valley Floor Living Aids', 'Lower Hutt', '5010', -41.211, 174.903, 'shop', 'Mei Ling Foo'],
  ]],
  ['NZ-CAN', [['Braided River Mobility', 'Addington', '8024', -43.544, 172.614, 'full', 'Duncan Ferrier', 'NZ-WTC', 'NZ-NSN', 'NZ-TAS', 'NZ-CIT']]],
  ['NZ-OTA', [['Albatross Rehab Equipment', 'Dunedin', '9016', -45.876, 170.5, 'seating', 'Isla McKerrow', 'NZ-STL']]],
];

const STREETS = ['Castor Street', 'Handrim Road', 'Level Lane', 'Ramp Parade', 'Camber Avenue'];
const HOURS = [
  'Monday to Friday, 8:30 am to 5 pm\nSaturday, 9 am to 1 pm',
  'Monday to Friday, 9 am to 5 pm',
  'Monday to Friday, 8 am to 4:30 pm\nSaturday by appointment',
];
const AREA_CODES: Partial<Record<Region, number>> = {
  'AU-VIC': 3,
  'AU-TAS': 3,
  'AU-QLD': 7,
  'AU-SA': 8,
  'AU-WA': 8,
  'AU-NT': 8,
};

export const DIRECTORY: DealerFields[] = ROWS.flatMap(([region, rows]) =>
  rows.map((row) => ({ region, row })),
).map(({ region, row: [name, suburb, postcode, lat, lng, kind, repName, ...regionsServed] }, place) => {
  const area = region.startsWith('NZ') ? '+61 2' : `0${AREA_CODES[region] ?? 2}`;
  return dealerEditorSchema.parse({
    ...{ name, region, suburb, postcode, lat, lng, repName, regionsServed },
    services: KINDS[kind],
    address: `${4 + ((place * 17) % 90)} ${STREETS[place % STREETS.length]}`,
    hours: HOURS[place % HOURS.length],
    phone: `${area} 5550 0${101 + place}`,
    repPhone: `${area} 7010 0${101 + place}`,
    // The workshops have not signed up, so they show what a dealer without staff looks like.
    verified: kind !== 'workshop',
  });
});
