/** The card's size in design units. Its parts multiply every length by `unit`, in points. */
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 450;

/** Above 1080, so that rounding to the pixel grid cannot fall short of it. */
const IMAGE_PIXEL_WIDTH = 1200;

/**
 * view-shot captures a view at its laid-out size and only stretches that bitmap, so a sharp image
 * needs a card that is laid out at the image's size.
 */
export function getCardUnit(pixelRatio) {
  return IMAGE_PIXEL_WIDTH / pixelRatio / CARD_WIDTH;
}
