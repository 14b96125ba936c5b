import { clickControl, LONG_TITLE } from '../actions';

const LONG_SORANI_TITLE =
  'ئاهەنگی سەدەمین ساڵڕۆژی لەدایکبوونی داپیرە شیرین لەگەڵ هەموو خێزانەکە لە کۆیە';

function createEventScenario(event) {
  return { url: '/event/card/share', config: { events: [{ id: 'card', ...event }] } };
}

/** Presses Share after `stubSharing` has run in the page. */
function createSharingScenario(stubSharing) {
  return {
    url: '/event/sam/share',
    async prepareScreen(page, getText) {
      await page.evaluate(stubSharing);
      await clickControl(page, getText('shareCard.share'));
    },
  };
}

export const SCENARIOS = {
  'share-card-birthday': { url: '/event/sam/share' },
  'share-card-anniversary': { url: '/event/lana/share' },
  'share-card-wedding': { url: '/event/hana/share' },
  'share-card-work': { url: '/event/launch/share' },
  'share-card-holiday-past': { url: '/event/trip/share' },
  'share-card-other-long-sorani-title': createEventScenario({
    title: LONG_SORANI_TITLE,
    date: '2027-11-24',
    time: '12:30',
  }),
  'share-card-today-long-title': createEventScenario({
    title: LONG_TITLE,
    category: 'birthday',
    date: '2027-01-09',
    time: '10:45',
    originYear: 1927,
  }),
  'share-card-sharing': createSharingScenario(() => {
    window.previewServices.sharing.shareViewAsImage = () => new Promise(() => {});
  }),
  'share-card-failed': createSharingScenario(() => {
    window.previewServices.sharing.shareViewAsImage = () =>
      Promise.reject(new Error('Simulated capture failure'));
  }),
};
