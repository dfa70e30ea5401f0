import * as z from 'zod';
import { COUNTRIES, REGIONS } from '../regions';
import { id, line, oneOf, prose } from '../schema';
import { eastward, POSTCODE } from './geography';
import { DEALER_SERVICES } from './services';

const LATITUDE = 'Enter a latitude from -55 to -9. It is negative in both countries.';
const LONGITUDE = 'Enter a longitude in Australia or New Zealand, such as 151.21.';

/** Text, never a number: 0800 is Darwin and 800 is nowhere. */
export const postcodeSchema = z.string().trim().regex(POSTCODE, 'Enter all four digits, such as 0800.');

/** Blank, or something that can be dialled. */
export const phoneNumber = line(30).refine(
  (typed) => typed === '' || /^\+?\d{6,15}$/.test(typed.replace(/[\s().-]/g, '')),
  'Enter a phone number with its area code, such as 02 5550 0101.',
);

/** What the admin's editor and imports give. */
export const dealerEditorSchema = z.object({
  name: line(120).min(1, 'Enter the dealer’s name.'),
  region: oneOf(REGIONS, 'Choose a state or region.'),
  lat: z.number(LATITUDE).min(-55, LATITUDE).max(-9, LATITUDE),
  lng: z
    .number(LONGITUDE)
    .refine((lng) => Math.abs(lng) <= 180 && Math.abs(eastward(lng) - 141) <= 45, LONGITUDE),
  phone: phoneNumber.default(''),
  services: z.array(oneOf(DEALER_SERVICES)).max(20).default([]),
  /** The supplier vouches for the business. Requests need this and a verified member of staff. */
  verified: z.boolean().default(false),
  /** A dealer leaves the directory by this. It is never deleted, because requests cite it. */
  active: z.boolean().default(true),
  /** Besides its own. */
  regionsServed: z.array(oneOf(REGIONS)).max(25).default([]),
  address: line(200).default(''),
  suburb: line(80).default(''),
  postcode: z.union([postcodeSchema, z.literal('')], 'Enter all four digits, such as 0800.').default(''),
  /** One line for each run of days. */
  hours: prose(400).trim().default(''),
  repName: line(120).default(''),
  repPhone: phoneNumber.default(''),
});
export type DealerFields = z.infer<typeof dealerEditorSchema>;

/** A dealer as everyone sees it. */
export const dealerSchema = z.object({
  id,
  name: z.string(),
  region: oneOf(REGIONS),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  services: z.array(oneOf(DEALER_SERVICES)),
  verified: z.boolean(),
  regionsServed: z.array(oneOf(REGIONS)),
  address: z.string(),
  suburb: z.string(),
  postcode: z.string(),
  hours: z.string(),
  repName: z.string(),
  repPhone: z.string(),
  /** False when nobody could read a request, so the phone number is offered instead. */
  takesRequests: z.boolean(),
});
export type Dealer = z.infer<typeof dealerSchema>;

export const placeSchema = z.object({
  postcode: z.string(),
  country: oneOf(COUNTRIES),
  region: oneOf(REGIONS),
  locality: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export type PostcodeAnswer = {
  place: Place;
  /** The same four digits in the other country. */
  namesake: Place | null;
  items: Dealer[];
};
