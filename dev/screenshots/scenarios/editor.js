import { tapCenter } from '../../browser/touch';
import { clickControl, scrollToText } from '../actions';

const KEYBOARD_HEIGHT_RATIO = 0.42;

export const SCENARIOS = {
  'editor-new': { url: '/event/new' },
  'editor-edit': { url: '/event/sam/edit' },
  'editor-date-wheels': {
    url: '/event/sam/edit',
    prepareScreen: (page, getText) => clickControl(page, getText('editor.date')),
  },
  'editor-date-wheels-invalid-day': {
    url: '/event/leap/edit',
    config: { events: [{ id: 'leap', title: 'Lana', date: '2000-02-29' }] },
    async prepareScreen(page, getText) {
      await clickControl(page, getText('editor.date'));
      const yearWheel = page.getByRole('slider', { name: getText('picker.year') });
      await tapCenter(yearWheel.getByText(/^(2001|٢٠٠١)$/));
    },
  },
  'editor-time-wheels': {
    url: '/event/launch/edit',
    prepareScreen: (page, getText) => clickControl(page, getText('editor.time')),
  },
  'editor-custom-repeat': {
    url: '/event/rent/edit',
    async prepareScreen(page, getText) {
      await clickControl(page, getText('editor.repeatOption.custom'), 'radio');
      await page.getByLabel(getText('editor.repeatEvery')).fill('2');
      await scrollToText(page, getText('editor.repeatEvery'));
    },
  },
  'editor-custom-days': {
    url: '/event/sam/edit',
    async prepareScreen(page, getText) {
      await clickControl(page, getText('editor.customDays'));
      await page.getByLabel(getText('editor.daysBefore')).fill('3');
      await scrollToText(page, getText('editor.daysBefore'));
    },
  },
  'editor-five-reminders': {
    url: '/event/launch/edit',
    async prepareScreen(page, getText) {
      await clickControl(page, getText('reminder.dayBefore'), 'checkbox');
      await clickControl(page, getText('reminder.weekBefore'), 'checkbox');
      await clickControl(page, getText('editor.customDays'));
      await page.getByLabel(getText('editor.daysBefore')).fill('30');
      await clickControl(page, getText('editor.addReminder'));
      await scrollToText(page, getText('editor.reminders'));
    },
  },
  'editor-errors-required': {
    url: '/event/new',
    async prepareScreen(page, getText) {
      await page.getByLabel(getText('editor.originYear.birthday')).fill('1850');
      await clickControl(page, getText('common.save'));
    },
  },
  'editor-errors-custom-days': {
    url: '/event/rent/edit',
    async prepareScreen(page, getText) {
      await clickControl(page, getText('editor.repeatOption.custom'), 'radio');
      await clickControl(page, getText('editor.customDays'));
      await page.getByLabel(getText('editor.daysBefore')).fill('400');
      await clickControl(page, getText('common.save'));
    },
  },
  'editor-errors-note': {
    url: '/event/sam/edit',
    async prepareScreen(page, getText) {
      await page.getByLabel(getText('editor.note')).fill('Too long. '.repeat(101));
      await clickControl(page, getText('common.save'));
    },
  },
  // The browser has no soft keyboard, so the viewport shrinks by the height of one.
  'editor-keyboard-open': {
    url: '/event/new',
    prepareScreen(page) {
      const { width, height } = page.viewportSize();
      const keyboardHeight = Math.round(height * KEYBOARD_HEIGHT_RATIO);
      return page.setViewportSize({ width, height: height - keyboardHeight });
    },
  },
  'editor-discard-dialog': {
    url: '/event/sam/edit',
    async prepareScreen(page, getText) {
      await page.getByLabel(getText('editor.title')).fill('Sam');
      await clickControl(page, getText('common.cancel'));
    },
  },
  'editor-save-failed': {
    url: '/event/sam/edit',
    async prepareScreen(page, getText) {
      await page.evaluate('window.previewServices.storage.isFailing = true');
      await clickControl(page, getText('common.save'));
    },
  },
};
