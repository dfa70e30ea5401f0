export const MOST_FAILURES = 3;
const AWAY_LIMIT_MS = 5 * 60_000;

/** `blocked` means that the device itself has stopped taking tries. */
export type Verdict = 'passed' | 'failed' | 'blocked' | 'cancelled' | 'unavailable';

export type Biometrics = {
  available(): Promise<boolean>;
  /** Confirms the user once. Gives what `verify` will need, or null if they did not confirm. */
  enrol(account: { id: string; email: string }): Promise<string | null>;
  verify(credential: string): Promise<Verdict>;
};

/** A clock that was set back while the app was away locks it too. */
export const locksOnReturn = (leftAt: number, now: number): boolean =>
  now < leftAt || now - leftAt >= AWAY_LIMIT_MS;

export function failuresAfter(failures: number, verdict: Verdict): number {
  if (verdict === 'passed') return 0;
  if (verdict === 'blocked') return MOST_FAILURES;
  return verdict === 'failed' ? failures + 1 : failures;
}
