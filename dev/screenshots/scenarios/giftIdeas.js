import { MAX_GIFT_IDEA_COUNT } from '../../../src/domain/limits';
import { clickControl } from '../actions';

const LONG_TEXT = 'A hand-woven kilim from the bazaar under the citadel, in red if they have one. ';

function getNewIdeaInput(page, getText) {
  return page.getByPlaceholder(getText('giftIdeas.add'));
}

/** Runs `prepareSection`, then scrolls the gift ideas into view. */
function createScenario({ config, prepareSection }) {
  return {
    url: '/event/sam',
    config,
    async prepareScreen(page, getText) {
      await prepareSection?.(page, getText);
      await getNewIdeaInput(page, getText).evaluate((element) =>
        element.scrollIntoView({ block: 'center' }),
      );
    },
  };
}

export const SCENARIOS = {
  'gift-ideas-empty': createScenario({ config: { giftIdeas: [] } }),
  'gift-ideas-bought': createScenario({
    config: {
      giftIdeas: [
        { eventId: 'sam', text: 'Film camera', bought: true },
        { eventId: 'sam', text: 'دیوانی نالی' },
        { eventId: 'sam', text: LONG_TEXT },
      ],
    },
  }),
  'gift-ideas-editing': createScenario({
    prepareSection: (page, getText) =>
      clickControl(page, getText('giftIdeas.edit', { text: 'Trail running socks' })),
  }),
  'gift-ideas-too-long': createScenario({
    prepareSection: (page, getText) => getNewIdeaInput(page, getText).fill(LONG_TEXT.repeat(3)),
  }),
  'gift-ideas-full': createScenario({
    config: {
      giftIdeas: Array.from({ length: MAX_GIFT_IDEA_COUNT }, () => ({ eventId: 'sam' })),
    },
    prepareSection: (page, getText) => getNewIdeaInput(page, getText).fill('Tea glasses'),
  }),
  'gift-ideas-save-failed': createScenario({
    async prepareSection(page, getText) {
      await getNewIdeaInput(page, getText).fill('Tea glasses');
      await page.evaluate('window.previewServices.storage.isFailing = true');
      await clickControl(page, getText('giftIdeas.saveNew'));
    },
  }),
  'gift-ideas-delete-dialog': createScenario({
    prepareSection: (page, getText) =>
      clickControl(page, getText('giftIdeas.delete', { text: 'Film camera' })),
  }),
};
