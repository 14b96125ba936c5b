/** Renders each SVG file in assets/svg/ to a PNG file in assets/, at its `width` and `height`. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { launchPreviewBrowser } from '../browser/previewBrowser';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'svg');

async function renderIcons() {
  const fileNames = readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.svg'));
  const { browser, closeBrowser } = await launchPreviewBrowser();
  try {
    const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
    for (const fileName of fileNames) {
      await page.goto(pathToFileURL(path.join(SOURCE_DIRECTORY, fileName)).href);
      await page.locator('svg').screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${path.parse(fileName).name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await closeBrowser();
  }
}

renderIcons();
