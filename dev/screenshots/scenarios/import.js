import { createBirthdayCsv } from '../../../test/support/csv';
import { SAMPLE_CONTACTS } from '../../data/sampleContacts';
import { clickControl, LONG_TITLE } from '../actions';

const DAD = { id: 'dad', name: 'Dad', birthday: { year: 1958, month: 1, day: 28 } };
const SHEET = `Title,Date,Category,Repeat,Time
Dilan,1994-02-11,Birthday,,
Uncle Jamal,31/02/1962,Birthday,,
زفاف ليلى,12 June 2027,Wedding,,18:30
Team lunch,2027-01-20,Work,every 2 weeks,
Newroz,21 March,Holiday,,`;
const AMBIGUOUS_SHEET = 'Name,Birthday\nDilan,03/04/1994\nNora,07/11/1988';

function createContactScenario(config, prepareScreen) {
  return {
    url: '/import/contacts',
    config: { contacts: SAMPLE_CONTACTS, ...config },
    prepareScreen,
  };
}

/** Runs `script` in the page before the contacts are first read. */
function createPromptScenario(script) {
  return createContactScenario(
    { permissions: { contacts: 'undetermined' } },
    async (page, getText) => {
      await page.evaluate(script);
      await clickControl(page, getText('contactImport.intro.action'));
    },
  );
}

function createFileScenario(text, continueScenario) {
  return {
    url: '/import/file',
    async prepareScreen(page, getText) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        clickControl(page, getText('fileImport.choose')),
      ]);
      await fileChooser.setFiles({
        name: 'family.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(text),
      });
      await continueScenario?.(page, getText);
    },
  };
}

function suspendLaterWrites() {
  let writeCount = 0;
  window.previewServices.storage.setItems = () =>
    new Promise((resolve) => {
      writeCount += 1;
      if (writeCount <= 2) resolve();
    });
}

export const SCENARIOS = {
  'import-contacts-explanation': createContactScenario({
    permissions: { contacts: 'undetermined' },
  }),
  'import-contacts-loading': createPromptScenario(() => {
    window.previewServices.contacts.listContacts = () => new Promise(() => {});
  }),
  'import-contacts-failed': createPromptScenario(
    'window.previewServices.contacts.isFailing = true',
  ),
  'import-contacts-denied': createContactScenario({ permissions: { contacts: 'denied' } }),
  'import-contacts-none': createContactScenario({ contacts: [] }),
  'import-contacts-list': createContactScenario({}, (page) =>
    clickControl(page, 'Aunt Shirin', 'checkbox'),
  ),
  'import-contacts-some-added': createContactScenario({
    contacts: [DAD, { ...DAD, id: 'long', name: LONG_TITLE }, ...SAMPLE_CONTACTS.slice(5, 8)],
  }),
  'import-contacts-all-added': createContactScenario({ contacts: [DAD] }),
  'import-contacts-no-match': createContactScenario({}, (page, getText) =>
    page.getByRole('textbox', { name: getText('importList.search') }).fill('Rezan'),
  ),
  'import-contacts-limited': createContactScenario({ permissions: { contacts: 'limited' } }),
  'import-contacts-limited-none': createContactScenario({
    contacts: [],
    permissions: { contacts: 'limited' },
  }),
  'import-contacts-save-failed': createContactScenario({}, async (page, getText) => {
    await page.evaluate('window.previewServices.storage.isFailing = true');
    await clickControl(page, getText('contactImport.import', { count: 8 }));
  }),
  'import-file-introduction': { url: '/import/file' },
  'import-file-list': createFileScenario(SHEET),
  'import-file-order-question': createFileScenario(AMBIGUOUS_SHEET),
  'import-file-order-chosen': createFileScenario(AMBIGUOUS_SHEET, (page, getText) =>
    page.getByRole('button', { name: getText('fileImport.order.dayFirst') }).click(),
  ),
  'import-file-only-problems': createFileScenario(
    'Name,Date,Time\nDilan,11/02/94,\n,1990-04-15,\nليلى,1410-09-19,\nDinner,2027-02-01,evening',
  ),
  'import-file-refused': createFileScenario('Dilan,1994-02-11'),
  'import-file-progress': createFileScenario(createBirthdayCsv(1000), async (page, getText) => {
    await page.evaluate(suspendLaterWrites);
    await clickControl(page, getText('fileImport.import', { count: 1000 }));
  }),
  'import-file-result': createFileScenario(SHEET, (page, getText) =>
    clickControl(page, getText('fileImport.import', { count: 3 })),
  ),
};
