/** Phones have no page to unload. */
export function warnBeforeUnload(_hasUnsaved: () => boolean): () => void {
  return () => undefined;
}
