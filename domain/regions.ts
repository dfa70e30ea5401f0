/** ISO 3166-2 codes. The prefix matters: AU-TAS is Tasmania and NZ-TAS is Tasman. */
export const REGIONS = {
  'AU-ACT': 'Australian Capital Territory',
  'AU-NSW': 'New South Wales',
  'AU-NT': 'Northern Territory',
  'AU-QLD': 'Queensland',
  'AU-SA': 'South Australia',
  'AU-TAS': 'Tasmania',
  'AU-VIC': 'Victoria',
  'AU-WA': 'Western Australia',
  'NZ-AUK': 'Auckland',
  'NZ-BOP': 'Bay of Plenty',
  'NZ-CAN': 'Canterbury',
  'NZ-CIT': 'Chatham Islands',
  'NZ-GIS': 'Gisborne',
  'NZ-HKB': 'Hawke’s Bay',
  'NZ-MWT': 'Manawatū-Whanganui',
  'NZ-MBH': 'Marlborough',
  'NZ-NSN': 'Nelson',
  'NZ-NTL': 'Northland',
  'NZ-OTA': 'Otago',
  'NZ-STL': 'Southland',
  'NZ-TKI': 'Taranaki',
  'NZ-TAS': 'Tasman',
  'NZ-WKO': 'Waikato',
  'NZ-WGN': 'Wellington',
  'NZ-WTC': 'West Coast',
};
export type Region = keyof typeof REGIONS;

export const COUNTRIES = { AU: 'Australia', NZ: 'New Zealand' };
export type Country = keyof typeof COUNTRIES;

export const countryOf = (region: Region): Country => (region.startsWith('NZ') ? 'NZ' : 'AU');
