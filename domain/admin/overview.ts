import * as z from 'zod';

export const waitingSchema = z.object({ verifications: z.int(), deletions: z.int() });
export type Waiting = z.infer<typeof waitingSchema>;
