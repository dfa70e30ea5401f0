import * as z from 'zod';
import { countryOf, REGIONS, type Region } from '../regions';
import { id, instant, line, oneOf } from '../schema';
import { PROFESSIONS, TOPICS, type Profession } from '../terms';
import { bareBusinessNumber, businessNumberProblem } from './business-number';

export const userSchema = z.object({
  id,
  email: z.string(),
  name: z.string(),
  profession: oneOf(PROFESSIONS).nullable(),
  region: oneOf(REGIONS).nullable(),
  registrationNo: z.string().nullable(),
  role: z.enum(['clinician', 'dealer', 'admin']),
  dealerStatus: z.enum(['none', 'pending', 'verified', 'rejected']),
  dealerId: id.nullable(),
  businessNumber: z.string().nullable(),
  /** Why a dealer application was rejected or revoked. */
  dealerReason: z.string().nullable(),
  biometricEnabled: z.boolean(),
  notifyTopics: z.array(oneOf(TOPICS)),
  /** Null follows the usual figure for the user's country and profession. */
  cpdTargetHours: z.number().nullable(),
  cpdYearStartMonth: z.number().nullable(),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type User = z.infer<typeof userSchema>;

/** A user who has been through profile setup. */
export type Member = User & { profession: Profession; region: Region };

/** What `PUT /me` takes. Role, dealer status and dealer link are not here, so they can never be set. */
export const profileSchema = z
  .object({
    name: line(120).min(1, 'Enter your name.'),
    profession: oneOf(PROFESSIONS, 'Choose your profession.'),
    region: oneOf(REGIONS, 'Choose your state or region.'),
    registrationNo: line(40).nullish(),
    /** A number asks to be a dealer, null withdraws an open application, and leaving it out changes nothing. */
    businessNumber: line(40).overwrite(bareBusinessNumber).nullish(),
  })
  .superRefine(({ businessNumber, region }, context) => {
    const message =
      businessNumber == null ? undefined : businessNumberProblem(businessNumber, countryOf(region));
    if (message) context.addIssue({ code: 'custom', path: ['businessNumber'], message });
  });
export type Profile = z.infer<typeof profileSchema>;

/** What `PATCH /me` takes. A setting that is left out keeps its value. */
export const preferencesSchema = z
  .object({
    biometricEnabled: z.boolean(),
    notifyTopics: z.array(oneOf(TOPICS)).max(3),
    cpdTargetHours: z.int().min(1).max(500).nullable(),
    cpdYearStartMonth: z.int().min(1).max(12).nullable(),
  })
  .partial();
export type Preferences = z.infer<typeof preferencesSchema>;

export const isVerifiedDealer = ({ role, dealerStatus }: Pick<User, 'role' | 'dealerStatus'>): boolean =>
  role === 'dealer' && dealerStatus === 'verified';
