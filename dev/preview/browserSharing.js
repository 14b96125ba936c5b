import { captureRef } from 'react-native-view-shot';

/** In a browser view-shot applies the ancestors' transforms and clipping, so it gets a copy. */
async function captureElement(element) {
  const copy = element.cloneNode(true);
  Object.assign(copy.style, { position: 'fixed', top: 0, left: 0, zIndex: -1 });
  document.body.append(copy);
  try {
    return await captureRef(copy, { format: 'png', result: 'data-uri' });
  } finally {
    copy.remove();
  }
}

/** The sharing interface as a download. */
export const browserSharing = {
  async shareViewAsImage(element) {
    const link = document.createElement('a');
    link.download = 'yadgar-card.png';
    link.href = await captureElement(element);
    link.click();
  },
};
