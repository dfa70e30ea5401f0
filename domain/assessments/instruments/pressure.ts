// Guidance that the three pressure injury instruments share.

export const REPOSITION_AT_RISK = 'For an adult, a change of position at least every 6 hours (NICE QS89).';
export const REPOSITION_HIGH_RISK = 'For an adult, a change of position at least every 4 hours (NICE QS89).';
export const WITH_SKIN_CHECK = 'Use it with a visual skin check and your own clinical judgement.';

/** No Australian or New Zealand interval is fixed, so these only suggest a date that the clinician can change. */
export const REVIEW_DAYS = { soon: 7, routine: 28 };
