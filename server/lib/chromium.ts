import which from 'which';

// The headless shell is the same engine without a browser's windows, and far quicker to open a page in.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function findChromium(setting: string | undefined): string | undefined {
  return setting || NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0];
}
