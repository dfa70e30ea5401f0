/** Ignores the rest of a double click once its first click has removed the control, as navigation does. */
export function installDoubleClickGuard(): void {
  let firstTarget: Element | null = null;

  function handleMouseEvent(event: MouseEvent): void {
    if (event.detail === 1 && event.target instanceof Element)
      firstTarget = event.target.closest('[tabindex]');
    if (event.detail > 1 && firstTarget?.isConnected === false) {
      event.preventDefault();
      event.stopPropagation();
    }
  }
  for (const type of ['mousedown', 'click'] as const)
    addEventListener(type, handleMouseEvent, { capture: true });
}
