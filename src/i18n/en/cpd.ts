export const cpd = {};
