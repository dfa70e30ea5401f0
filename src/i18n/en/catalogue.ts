export const catalogue = { picker: 'Choose a product', search: 'Search equipment' };
