/** What a dealer can offer. One list, so that the locator's filter never misses a spelling. */
export const DEALER_SERVICES = {
  trials: 'Equipment trials',
  home_visits: 'Home visits',
  custom_seating: 'Custom seating',
  repairs: 'Repairs',
  hire: 'Hire',
  showroom: 'Showroom',
  paediatric: 'Paediatric',
};
export type DealerService = keyof typeof DEALER_SERVICES;
