import * as z from 'zod';
import { dealerEditorSchema } from '../dealers/dealer';
import { id } from '../schema';

export const DEALER_FILTERS = ['all', 'listed', 'unlisted', 'unstaffed'] as const;

export const dealerRowSchema = dealerEditorSchema
  .pick({ name: true, suburb: true, postcode: true, region: true, phone: true, verified: true, active: true })
  .extend({ id, staff: z.int() });
export type DealerRow = z.infer<typeof dealerRowSchema>;

const staffMemberSchema = z.object({ id, name: z.string(), email: z.string() });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffedDealerSchema = dealerEditorSchema.extend({ id, staff: z.array(staffMemberSchema) });
export type StaffedDealer = z.infer<typeof staffedDealerSchema>;

/** How clinicians can reach a dealer. A request needs a verified business, and someone there to read it. */
export function dealerStanding({
  active,
  verified,
  staff,
}: DealerRow): 'unlisted' | 'unverified' | 'phoneOnly' | 'takesRequests' {
  if (!active) return 'unlisted';
  if (!verified) return 'unverified';
  return staff > 0 ? 'takesRequests' : 'phoneOnly';
}
