import { findAccessibilityViolations } from './accessibility';
import { expect, SIZES, test } from './test';

const SMALL_PHONE = { width: 320, height: 640 };

async function settled(page) {
  await expect(page.locator('h1, h2').first()).toBeAttached();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.evaluate(async () => {
    await Promise.all([
      document.fonts.ready,
      ...document.getAnimations().map((moving) => moving.finished.catch(() => {})),
    ]);
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  });
}

/**
 * Walks through screens. Under `npm test`, each `look` checks the screen against WCAG 2.2 AA at phone and desktop
 * size. Under `npm run screenshots` it saves a picture at four sizes instead.
 */
export function tour(title, walk) {
  for (const [size, viewport] of Object.entries({ ...SIZES, small: SMALL_PHONE })) {
    const tag = ['phone', 'desktop'].includes(size) ? [] : ['@pictures'];
    test(`${title} at ${size} size`, { tag }, async ({ page, context, anotherDevice }, { project }) => {
      test.slow();
      await page.setViewportSize(viewport);
      async function look(name) {
        await settled(page);
        if (project.name === 'screenshots') {
          await page.mouse.move(0, 0);
          await page.waitForTimeout(300);
          await page.screenshot({ path: `screenshots/${name}-${size}.png` });
          return;
        }
        expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
      }
      await walk({ page, context, anotherDevice, look, size });
    });
  }
}
