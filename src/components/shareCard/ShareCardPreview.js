import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentOccurrence } from '../../hooks/useCurrentOccurrence';
import { GUTTER, RADII, RAISED_SHADOW } from '../../theme/layout';
import { CARD_HEIGHT, CARD_WIDTH, getCardUnit } from './cardLayout';
import { ShareCard } from './ShareCard';

const MAX_PREVIEW_WIDTH = 420;

/** Scales the card to the screen. Only its ancestors transform and clip, which a capture ignores. */
export function ShareCardPreview({ cardRef, event }) {
  const occurrence = useCurrentOccurrence(event);
  const { width: windowWidth, scale: pixelRatio } = useWindowDimensions();
  const unit = getCardUnit(pixelRatio);
  const width = Math.min(windowWidth - 2 * GUTTER, MAX_PREVIEW_WIDTH);

  return (
    <View style={[styles.frame, { width, height: (width * CARD_HEIGHT) / CARD_WIDTH }]}>
      <View style={{ transform: [{ scale: width / (CARD_WIDTH * unit) }] }}>
        <ShareCard ref={cardRef} occurrence={occurrence} unit={unit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.hero,
    boxShadow: RAISED_SHADOW,
  },
});
