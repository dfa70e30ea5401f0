const tails = new Map<string, Promise<unknown>>();

/** Runs work of one name in turn. In a browser the turn is shared by every tab. */
export function exclusively<T>(name: string, work: () => Promise<T>): Promise<T> {
  if (globalThis.navigator?.locks) return navigator.locks.request(`plumbline ${name}`, work);
  const turn = (tails.get(name) ?? Promise.resolve()).then(work, work);
  tails.set(name, turn);
  return turn;
}
