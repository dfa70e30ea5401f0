export function formWith(content, name) {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}

/** Posts a file to the API in this process, as a browser's form would. */
export const upload = (api, caller, path, content, name = 'file') =>
  api.app.inject({
    method: 'POST',
    url: `/api${path}`,
    headers: { authorization: `Bearer ${caller.accessToken}` },
    body: formWith(content, name),
  });

/** A supplier's price list of any length, with its heading row. */
export const priceList = (length, rise = 0) => [
  [
    'SKU',
    'Name',
    'Category',
    'Price (AUD)',
    'Price (NZD)',
    'Max user weight',
    'Other sizes',
    'Needs',
    'Summary',
    'Specifications',
  ],
  ...Array.from({ length }, (_, row) => [
    `BULK-${row}`,
    `Folding wheelchair, model ${row}`,
    'Mobility',
    500.5 + row + rise,
    600 + row + rise,
    100 + (row % 100),
    '41 x 43; 46 x 43; 51 x 46',
    'Self-propelling; Travels by car',
    'A light folding frame with quick-release wheels and swing-away footrests, for daily use indoors and out.',
    'Frame: Aluminium\nProduct weight: 12.5 kg\nWarranty: 5 years',
  ]),
];
