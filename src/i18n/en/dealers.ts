export const dealers = {};
