// After the page has loaded, so that filling the offline cache never slows the first screen.
addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(() => undefined));
