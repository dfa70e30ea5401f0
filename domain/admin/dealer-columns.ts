import { DEALER_SERVICES } from '../dealers/services';
import { REGIONS, type Region } from '../regions';
import {
  CellProblem,
  lineCell,
  proseCell,
  termCell,
  termsCell,
  yesNoCell,
  type CellKind,
  type SheetColumn,
} from './cells';
import { degreesCell } from './number-cells';

// Only Australians abbreviate, so TAS is Tasmania and never Tasman.
const abbreviation = (region: Region): string => region.replace('AU-', '');

/** A spreadsheet saves 0800 as 800. */
const postcodeCell: CellKind<string> = {
  read: (text) => text.replace(/\.0$/, '').replace(/^\d{3}$/, '0$&'),
  write: String,
  isCode: true,
};

const phoneCell: CellKind<string> = {
  read(text) {
    if (/^[2-9]\d{7,}$/.test(text))
      throw new CellProblem('Its leading 0 or + is missing. Write it with spaces, such as 02 5550 0101.');
    return lineCell.read(text);
  },
  write: String,
  isCode: true,
};

const POSITION_HELP = 'In decimal degrees. Leave it blank to use the centre of the postcode.';

export const DEALER_COLUMNS: SheetColumn[] = [
  {
    field: 'name',
    heading: 'Name',
    aliases: ['Dealer', 'Dealer name'],
    help: 'Required. A known name and postcode change that dealer; anything else adds one.',
    kind: lineCell,
  },
  {
    field: 'region',
    heading: 'State or region',
    aliases: ['State'],
    help: 'Required for a new dealer, such as NSW, Victoria or Canterbury.',
    kind: termCell(REGIONS, abbreviation),
  },
  {
    field: 'address',
    heading: 'Street address',
    aliases: ['Street'],
    help: 'The number and street.',
    kind: lineCell,
  },
  {
    field: 'suburb',
    heading: 'Suburb',
    aliases: ['Town', 'Suburb or town'],
    help: 'The suburb or town.',
    kind: lineCell,
  },
  {
    field: 'postcode',
    heading: 'Postcode',
    aliases: ['Postal code'],
    help: 'Four digits. It places a new dealer on the map.',
    kind: postcodeCell,
  },
  {
    field: 'phone',
    heading: 'Phone',
    aliases: ['Phone number', 'Telephone'],
    help: 'With the area code.',
    kind: phoneCell,
  },
  {
    field: 'services',
    heading: 'Services',
    help: `Any of: ${Object.values(DEALER_SERVICES).join('; ')}.`,
    kind: termsCell(DEALER_SERVICES),
  },
  {
    field: 'regionsServed',
    heading: 'Also serves',
    help: 'Other states or regions, such as ACT; Victoria.',
    kind: termsCell(REGIONS, abbreviation),
  },
  {
    field: 'hours',
    heading: 'Opening hours',
    help: 'One run of days on each line of the cell.',
    kind: proseCell,
  },
  { field: 'repName', heading: 'Representative', help: 'The person to ask about trials.', kind: lineCell },
  { field: 'repPhone', heading: 'Representative phone', help: 'Their direct number.', kind: phoneCell },
  {
    field: 'verified',
    heading: 'Verified',
    help: 'Yes or No. Only a verified dealer can be sent requests.',
    kind: yesNoCell,
  },
  {
    field: 'active',
    heading: 'Listed',
    help: 'Yes or No. A new dealer is listed unless this says No.',
    kind: yesNoCell,
  },
  { field: 'lat', heading: 'Latitude', help: POSITION_HELP, kind: degreesCell },
  { field: 'lng', heading: 'Longitude', aliases: ['Lon', 'Long'], help: POSITION_HELP, kind: degreesCell },
];
