/** Has the browser ask before a reload or a closed tab drops unsaved typing. Returns the way to stop. */
export function warnBeforeUnload(hasUnsaved: () => boolean): () => void {
  const warn = (event: Event): void => {
    if (hasUnsaved()) event.preventDefault();
  };
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
