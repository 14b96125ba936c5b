import { isDeepStrictEqual } from 'node:util';

import { TRANSITION_MS } from '../../src/theme/layout';

const MAX_POLL_COUNT = 50;
const MOVE_STEP_COUNT = 10;
const REST_DURATION_MS = 150;

/** Waits on the page's own clock, which drives its animations and lags on a busy machine. */
function waitForPageTime(page, durationMs) {
  return page.evaluate(`new Promise((resolve) => setTimeout(resolve, ${durationMs}))`);
}

/** Resolves to the bounding box of `locator` once it has slid into view and stopped moving. */
export async function getStableBox(locator) {
  const page = locator.page();
  let previousBox = null;
  for (let attempt = 0; attempt < MAX_POLL_COUNT; attempt += 1) {
    const box = await locator.boundingBox();
    const isInView = box !== null && box.y < page.viewportSize().height;
    if (isInView && isDeepStrictEqual(box, previousBox)) return box;
    previousBox = box;
    await waitForPageTime(page, TRANSITION_MS);
  }
  throw new Error(`${locator} has no stable bounding box after ${MAX_POLL_COUNT} polls`);
}

/** Taps the centre of `locator`. `locator.tap` may first scroll to it, which would turn a wheel. */
export async function tapCenter(locator) {
  const { x, y, width, height } = await getStableBox(locator);
  await locator.page().touchscreen.tap(x + width / 2, y + height / 2);
}

/**
 * Drags a finger by `deltaX` and `deltaY`, on a path whose midpoint is the centre of `locator`.
 * The finger rests before it lifts, so the drag has no momentum. Playwright's own API only taps.
 */
export async function dragTouch(locator, { deltaX = 0, deltaY = 0 }) {
  const page = locator.page();
  const box = await getStableBox(locator);
  const session = await page.context().newCDPSession(page);

  function dispatchTouch(type, progress) {
    const x = box.x + box.width / 2 + deltaX * (progress - 0.5);
    const y = box.y + box.height / 2 + deltaY * (progress - 0.5);
    const touchPoints = type === 'touchEnd' ? [] : [{ x, y }];
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await dispatchTouch('touchStart', 0);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', step / MOVE_STEP_COUNT);
  }
  await waitForPageTime(page, REST_DURATION_MS);
  await dispatchTouch('touchEnd', 1);
  await session.detach();
}
