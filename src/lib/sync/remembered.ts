/** Runs `open` once and shares its answer. After a failure, the next call tries again. */
export function remembered<T>(open: () => Promise<T>): () => Promise<T> {
  let answer: Promise<T> | undefined;
  return () =>
    (answer ??= open().catch((error: unknown) => {
      answer = undefined;
      throw error;
    }));
}
