import PQueue from 'p-queue';
import type { Browser } from 'playwright-core';
import { findChromium } from './chromium';
import { Refusal } from './refusal';

const AT_ONCE = 2;
const MOST_WAITING = 40;
const TIME_LIMIT_MS = 12_000;

export interface PdfRenderer {
  render(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

async function launch(chromiumPath: string | undefined): Promise<Browser> {
  // Playwright takes some 60 MiB, which a process that prints nothing should not pay.
  const { chromium } = await import('playwright-core');
  return chromium.launch({
    executablePath: findChromium(chromiumPath),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND', '--no-proxy-server'],
    handleSIGINT: false,
    handleSIGTERM: false,
  });
}

async function print(browser: Browser, html: string): Promise<Buffer> {
  const context = await browser.newContext({
    javaScriptEnabled: false,
    offline: true,
    serviceWorkers: 'block',
  });
  const limit = setTimeout(() => void context.close(), TIME_LIMIT_MS);
  try {
    const page = await context.newPage();
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: true });
  } finally {
    clearTimeout(limit);
    await context.close();
  }
}

export function createPdfRenderer(chromiumPath: string | undefined): PdfRenderer {
  const queue = new PQueue({ concurrency: AT_ONCE });
  let browser: Promise<Browser> | undefined;
  const forget = (): void => (browser = undefined);

  function running(): Promise<Browser> {
    if (!browser) {
      browser = launch(chromiumPath);
      browser.then((started) => started.on('disconnected', forget), forget);
    }
    return browser;
  }

  return {
    async render(html) {
      if (queue.size >= MOST_WAITING)
        throw new Refusal(503, 'busy', 'Many PDFs are being made. Try again shortly.');
      return queue.add(async () => print(await running(), html), { throwOnTimeout: true });
    },
    async close() {
      await (await browser)?.close();
    },
  };
}
