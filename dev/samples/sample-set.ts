import type { Services } from '@server/lib/services';
import type { SignedInCaller } from '../caller';
import type { LoginName } from '../logins';

export type SampleContext = { services: Services; as: Record<LoginName, SignedInCaller> };

export type SampleSet = {
  /** Runs once for each database. */
  add?(context: SampleContext): Promise<void>;
  /** Runs at every start, for samples that must follow the clock. */
  refresh?(services: Services): Promise<void>;
};
