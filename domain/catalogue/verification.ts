import * as z from 'zod';
import { userSchema } from '../accounts/user';
import { id, instant, line } from '../schema';

export const requestStatus = userSchema.shape.dealerStatus.exclude(['none']);

/** An application to be a dealer, as the supplier sees it. Its id is the applicant's. */
export const dealerRequestSchema = userSchema
  .pick({ id: true, name: true, email: true, region: true, businessNumber: true, dealerId: true })
  .extend({
    status: requestStatus,
    reason: z.string().nullable(),
    dealerName: z.string().nullable(),
    appliedAt: instant.nullable(),
  });
export type DealerRequest = z.infer<typeof dealerRequestSchema>;

export const approvalSchema = z.object({
  status: z.literal('verified'),
  /** The directory dealer whose trial requests they will read. Null links none; left out, the link stays. */
  dealerId: id.nullish(),
  /** The number that the admin checked. The approval is refused if the applicant has changed it since. */
  businessNumber: line(40).nullish(),
});

/** Also revokes a verified dealer. */
export const rejectionSchema = z.object({
  status: z.literal('rejected'),
  reason: line(500).min(1, 'Give a reason. They will read it in their email.'),
});

export const decisionSchema = z.discriminatedUnion('status', [approvalSchema, rejectionSchema]);
export type Decision = z.infer<typeof decisionSchema>;
