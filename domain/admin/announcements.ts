import * as z from 'zod';
import { COUNTRIES, countryOf, REGIONS, type Region } from '../regions';
import { id, instant, line, oneOf, prose } from '../schema';
import { keysOf, PROFESSIONS } from '../terms';
import { joinDetails } from '../text';

export const AUDIENCE_GROUPS = {
  everyone: 'Everyone',
  clinicians: 'Clinicians',
  dealers: 'Verified dealers',
};
export const AUDIENCE_COUNTRIES = { both: 'Both countries', ...COUNTRIES };
export const LONGEST_ANNOUNCEMENT = 1000;

/** An empty list narrows nothing. */
export const audienceSchema = z.object({
  group: oneOf(AUDIENCE_GROUPS),
  country: oneOf(AUDIENCE_COUNTRIES).default('both'),
  regions: z.array(oneOf(REGIONS)).max(25).default([]),
  professions: z.array(oneOf(PROFESSIONS)).max(6).default([]),
});
export type Audience = z.infer<typeof audienceSchema>;

export const announcementSchema = z.object({
  title: line(100).min(1, 'Give the announcement a title.'),
  body: prose(LONGEST_ANNOUNCEMENT).trim().min(1, 'Write the message.'),
  audience: audienceSchema,
});

export const sentAnnouncementSchema = announcementSchema.extend({ id, recipients: z.int(), sentAt: instant });
export type SentAnnouncement = z.infer<typeof sentAnnouncementSchema>;

export const reachSchema = z.object({ recipients: z.int(), optedOut: z.int() });
export type Reach = z.infer<typeof reachSchema>;

export const regionsIn = (country: Audience['country']): Region[] =>
  keysOf(REGIONS).filter((region) => countryOf(region) === country);

/** Clinicians · Victoria, Tasmania · Physiotherapist */
export const describeAudience = ({ group, country, regions, professions }: Audience): string =>
  joinDetails(
    AUDIENCE_GROUPS[group],
    regions.map((region) => REGIONS[region]).join(', ') || AUDIENCE_COUNTRIES[country],
    professions.map((profession) => PROFESSIONS[profession]).join(', '),
  );
