import PQueue from 'p-queue';
import type { Browser, Page } from 'playwright-core';
import { findChromium } from './chromium';
import { Refusal } from './refusal';

const LIMITS = { atOnce: 2, waiting: 40, ms: 12_000, printsPerTab: 100 };

export interface PdfRenderer {
  render(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

type Tab = { page: Page; prints: number };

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

async function print(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: true, outline: true });
  // An idle tab holds nobody's record.
  await page.setContent('');
  return pdf;
}

/** One browser with a few tabs that are used again, since opening a tab costs more than printing in it. */
export function createPdfRenderer(
  chromiumPath: string | undefined,
  changes: Partial<typeof LIMITS> = {},
): PdfRenderer {
  const limits = { ...LIMITS, ...changes };
  const queue = new PQueue({ concurrency: limits.atOnce });
  let browser: Promise<Browser> | undefined;
  let idle: Tab[] = [];

  function forget(): void {
    browser = undefined;
    idle = [];
  }

  function discard(page: Page): void {
    idle = idle.filter((tab) => tab.page !== page);
    // It fails only if the browser has already gone.
    page.close().catch(() => undefined);
  }

  async function openTab(): Promise<Tab> {
    if (!browser) {
      browser = launch(chromiumPath);
      browser.then((started) => started.on('disconnected', forget), forget);
    }
    const page = await (
      await browser
    ).newPage({ javaScriptEnabled: false, offline: true, serviceWorkers: 'block' });
    return { page: page.on('crash', discard), prints: 0 };
  }

  async function printInTab(html: string): Promise<Buffer> {
    const { page, prints } = idle.pop() ?? (await openTab());
    let timedOut = false;
    const limit = setTimeout(() => {
      timedOut = true;
      discard(page);
    }, limits.ms);
    try {
      const pdf = await print(page, html);
      if (timedOut || prints >= limits.printsPerTab) discard(page);
      else idle.push({ page, prints: prints + 1 });
      return pdf;
    } catch (error) {
      discard(page);
      throw timedOut
        ? new Refusal(503, 'pdf_failed', 'The PDF took too long to make. Try again shortly.')
        : error;
    } finally {
      clearTimeout(limit);
    }
  }

  return {
    async render(html) {
      if (queue.size >= limits.waiting)
        throw new Refusal(503, 'busy', 'Many PDFs are being made. Try again shortly.');
      return queue.add(() => printInTab(html), { throwOnTimeout: true });
    },
    async close() {
      await (await browser)?.close();
    },
  };
}
