import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function findChromium(setting: string | undefined): string | undefined {
  return setting || NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0];
}
