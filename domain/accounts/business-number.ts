import type { Country } from '../regions';

const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const NZBN_WEIGHTS = [1, 3, 1, 3, 1, 3, 1, 3, 1, 3, 1, 3, 1];

export const BUSINESS_NUMBER_NAMES: Record<Country, string> = { AU: 'ABN', NZ: 'NZBN' };

const weightedSum = (digits: string, weights: number[]): number =>
  weights.reduce((sum, weight, place) => sum + weight * Number(digits[place]), 0);

export const bareBusinessNumber = (typed: string): string => typed.replace(/^\s*(abn|nzbn):?|[\s.-]/gi, '');

/** Says what is wrong with a bare ABN or NZBN. A valid checksum does not show that the business exists. */
export function businessNumberProblem(digits: string, country: Country): string | undefined {
  const mistyped = `That is not a valid ${BUSINESS_NUMBER_NAMES[country]}. Check each digit.`;
  if (country === 'AU') {
    if (!/^\d{11}$/.test(digits)) return 'An ABN has 11 digits.';
    // The rule takes 1 from the first digit, whose weight is 10.
    return (weightedSum(digits, ABN_WEIGHTS) - 10) % 89 === 0 ? undefined : mistyped;
  }
  if (!/^94\d{11}$/.test(digits)) return 'An NZBN has 13 digits and starts with 94.';
  return weightedSum(digits, NZBN_WEIGHTS) % 10 === 0 ? undefined : mistyped;
}
