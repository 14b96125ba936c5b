import { launchPreviewBrowser } from '../../dev/browser/previewBrowser';

/**
 * Runs one browser for the calling test file, and returns its `openPage`. A test fails if one of
 * its pages has an uncaught error.
 */
export function setUpPreview() {
  let preview;

  beforeAll(async () => {
    preview = await launchPreviewBrowser();
  });

  afterEach(async () => {
    const pages = preview.browser.contexts().flatMap((context) => context.pages());
    const pageErrors = await Promise.all(pages.map((page) => page.pageErrors()));
    await Promise.all(pages.map((page) => page.close()));
    expect(pageErrors.flat()).toEqual([]);
  });

  afterAll(() => preview?.closeBrowser());

  return (options) => preview.openPage(options);
}
