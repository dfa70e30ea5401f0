import './global.css';

export function prepareSurface(): void {
  // Lets the page reach under a notch, and shrink for the keyboard so that a docked action stays in view.
  const viewport =
    'width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content';
  document.querySelector('meta[name=viewport]')?.setAttribute('content', viewport);
}
