export const CATEGORIES = {
  mobility: 'Mobility',
  seating: 'Seating',
  transfer: 'Transfer',
  pressure_care: 'Pressure care',
};
export type Category = keyof typeof CATEGORIES;
