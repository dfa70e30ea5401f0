import type { Tokens, TokenVault } from './http-client';

// Only the short-lived access token is here, and only in memory.
let held: Tokens | null = null;

export const tokenVault: TokenVault = {
  usesCookie: true,
  read: async () => held,
  async write(tokens) {
    held = tokens;
  },
};
