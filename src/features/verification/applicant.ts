import { BUSINESS_NUMBER_NAMES } from '@domain/accounts/business-number';
import type { DealerRequest } from '@domain/catalogue/verification';
import type { Dealer } from '@domain/dealers/dealer';
import { countryOf, REGIONS } from '@domain/regions';
import { compareNames } from '@domain/text';
import type { Option } from '@/components/options';

/** ABN 34 999 000 001, spaced as the register prints it. An NZBN has no spaces. */
export function businessNumberText({ businessNumber, region }: DealerRequest): string {
  if (!businessNumber || !region) return '';
  const spaced = businessNumber.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4');
  return `${BUSINESS_NUMBER_NAMES[countryOf(region)]} ${spaced}`;
}

/** The dealers of the applicant's country, those in their own region first. */
export function dealerOptions(dealers: Dealer[], { region }: DealerRequest): Option[] {
  const elsewhere = (dealer: Dealer): number => Number(dealer.region !== region);
  return dealers
    .filter((dealer) => !region || countryOf(dealer.region) === countryOf(region))
    .sort((a, b) => elsewhere(a) - elsewhere(b) || compareNames(a.name, b.name))
    .map((dealer) => ({
      value: dealer.id,
      label: dealer.name,
      detail: [dealer.suburb, REGIONS[dealer.region]].filter(Boolean).join(', '),
    }));
}
