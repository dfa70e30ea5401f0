import { test as base, expect } from '@playwright/test';

export { expect };

export const SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};

// The browser's own line for a refused or offline request, and Playwright's for a blocked service worker.
const NOT_THE_APP = /^Failed to load resource|^Service Worker registration blocked/;

function watch(context, problems) {
  context.on('console', (line) => {
    if (['error', 'warning'].includes(line.type()) && !NOT_THE_APP.test(line.text()))
      problems.push(line.text());
  });
  context.on('weberror', (failure) => problems.push(String(failure.error().stack)));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost')
      problems.push(`Called an outside host: ${hostname}`);
  });
}

/** Every test fails if a screen logs an error or a warning, or calls an outside host. */
export const test = base.extend({
  problems: [
    async ({ context }, provide) => {
      const problems = [];
      watch(context, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  /** Opens a page in another browser profile, which shares nothing with the first. */
  anotherDevice: async ({ browser, problems }, provide) => {
    const contexts = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, problems);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** A pressable card or row, matched by part of its text. */
export const card = (scope, name, role = 'button') => scope.getByRole(role, { name });

export const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });

export const field = (scope, name) => scope.getByLabel(name, { exact: true });

/** Picks an option of a `SelectField`. */
export async function choose(page, label, option) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').last().getByRole('radio', { name: option }).first().click();
}

/** Declares the same tests at phone and desktop size. */
export function atPhoneAndDesktop(declare) {
  for (const size of ['phone', 'desktop']) {
    test.describe(size, () => {
      test.use({ viewport: SIZES[size] });
      declare(size);
    });
  }
}
