import type { Tone } from '../brand';
import type { Trial } from './trial';

export const TRIAL_KINDS = { trial: 'Equipment trial', support: 'Product support' };

export const TRIAL_STATUSES = { sent: 'Sent', acknowledged: 'Acknowledged', closed: 'Closed' };

/** How a dealer may close a request. */
export const DEALER_OUTCOMES = {
  suitable: 'Suitable',
  unsuitable: 'Not suitable',
  resolved: 'Resolved',
  unavailable: 'Not available',
  cancelled: 'Did not go ahead',
};

export const TRIAL_OUTCOMES = { ...DEALER_OUTCOMES, withdrawn: 'Withdrawn' };

const STATUS_TONES = { sent: 'caution', acknowledged: 'brand', closed: 'neutral' } as const;

/** Where a request stands, in words and colour. A closed one gives its outcome. */
export function trialStanding({ status, outcome }: Pick<Trial, 'status' | 'outcome'>): {
  label: string;
  tone: Tone;
} {
  if (!outcome) return { label: TRIAL_STATUSES[status], tone: STATUS_TONES[status] };
  return {
    label: TRIAL_OUTCOMES[outcome],
    tone: ['suitable', 'resolved'].includes(outcome) ? 'good' : 'neutral',
  };
}

export const trialTitle = ({ productName, kind }: Pick<Trial, 'productName' | 'kind'>): string =>
  productName ?? TRIAL_KINDS[kind];
