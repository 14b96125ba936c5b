import { createServer } from 'node:http';
import path from 'node:path';

import { chromium } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dist/preview');

export const PREVIEW_NOW = Date.parse('2027-01-09T10:00:00Z');

/** Serves the exported preview on loopback and starts Chromium from `CHROMIUM_PATH` or the PATH. */
export async function launchPreviewBrowser() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-gpu'],
  });
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;

  /** Opens `url` at a phone's size with `config` as `window.previewConfig`, at `PREVIEW_NOW`. */
  async function openPage({ url = '/', config = {}, ...contextOptions } = {}) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      locale: 'en-GB',
      timezoneId: 'UTC',
      ...contextOptions,
    });
    await page.clock.setSystemTime(PREVIEW_NOW);
    await page.addInitScript(`window.previewConfig = ${JSON.stringify(config)};`);
    await page.goto(origin + url);
    return page;
  }

  async function closeBrowser() {
    await browser.close();
    server.close();
  }

  return { browser, origin, openPage, closeBrowser };
}
