/**
 * Writes one image per screen state to dist/screenshots/, with all variants side by side.
 * Arguments are name prefixes that select the states.
 *
 * Each file in scenarios/ exports `SCENARIOS`: `{ [name]: { url, config, prepareScreen } }`, all
 * optional. `config` overrides the sample data; `prepareScreen(page, getText)` drives the page.
 */
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createTranslator } from '../../src/i18n/translator';
import { launchPreviewBrowser, PREVIEW_NOW } from '../browser/previewBrowser';
import { createSampleData } from '../data/sampleData';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist/screenshots');
const ANIMATION_TIMEOUT_MS = 900;

const VARIANTS = [
  { language: 'en' },
  { language: 'en', colorScheme: 'dark', locale: 'en-US' },
  { language: 'ar', locale: 'ar-IQ' },
  { language: 'ckb', locale: 'ckb-IQ', colorScheme: 'dark' },
  { language: 'en', fontScale: 2 },
  { language: 'en', viewport: { width: 320, height: 568 }, safeArea: { top: 20, bottom: 0 } },
];

function listScenarios(namePrefixes) {
  return readdirSync(SCENARIO_DIRECTORY)
    .flatMap((fileName) =>
      Object.entries(require(path.join(SCENARIO_DIRECTORY, fileName)).SCENARIOS),
    )
    .filter(
      ([name]) =>
        namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

async function captureVariant(preview, { url, config, prepareScreen }, variant) {
  const { language, fontScale, safeArea = { top: 47, bottom: 34 }, ...contextOptions } = variant;
  const page = await preview.openPage({
    url,
    config: {
      ...createSampleData(PREVIEW_NOW),
      fontScale,
      safeArea,
      ...config,
      settings: { language, ...config?.settings },
    },
    ...contextOptions,
  });
  try {
    await page.getByRole('heading').first().waitFor();
    await prepareScreen?.(page, createTranslator({ language }).getText);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    return await page.screenshot();
  } finally {
    await page.close();
  }
}

async function writeCombinedImage(browser, images, outputPath) {
  const page = await browser.newPage();
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 8px; background: #888">${tags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}

async function takeScreenshots(namePrefixes) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const preview = await launchPreviewBrowser();
  try {
    for (const [name, scenario] of listScenarios(namePrefixes)) {
      console.log(name);
      const images = await Promise.all(
        VARIANTS.map((variant) => captureVariant(preview, scenario, variant)),
      );
      await writeCombinedImage(preview.browser, images, path.join(OUTPUT_DIRECTORY, `${name}.png`));
    }
  } finally {
    await preview.closeBrowser();
  }
}

takeScreenshots(process.argv.slice(2));
