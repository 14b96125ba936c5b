import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTranslator } from '../../hooks/useStores';
import { useSwipe } from '../../hooks/useSwipe';
import { TRANSITION_MS } from '../../theme/layout';
import { CARD_SPACING, EventCard } from '../events/EventCard';
import { openEvent } from '../events/openEvent';
import { DELETE_ACTION_OFFSET, DeleteAction } from './DeleteAction';

const FULL_SWIPE_WIDTH_RATIO = 0.55;
const ANIMATION_CONFIG = { duration: TRANSITION_MS };

function createSnapAnimation(isOpen) {
  return withTiming(isOpen ? DELETE_ACTION_OFFSET : 0, ANIMATION_CONFIG);
}

/**
 * A short swipe reveals Delete, and a full swipe deletes at once, which gesture-handler's
 * `ReanimatedSwipeable` does not support.
 */
export function PastRow({ occurrence, isOpen, onOpenChange, onDelete }) {
  const eventId = occurrence.event.id;
  const { getText } = useTranslator();
  const { width } = useWindowDimensions();
  const { gesture, offset, translationStyle } = useSwipe({
    testId: `past-row-${eventId}`,
    minOffset: 0,
    onRelease: handleRelease,
  });

  // FlashList recycles this component for other events, which must not inherit the offset.
  useLayoutEffect(() => {
    offset.set(0);
  }, [eventId, offset]);

  useEffect(() => {
    offset.set(createSnapAnimation(isOpen));
  }, [isOpen, offset]);

  function setRowOpen(shouldOpen) {
    offset.set(createSnapAnimation(shouldOpen));
    onOpenChange(shouldOpen);
  }

  async function finishDeletion() {
    const wasDeleted = await onDelete();
    if (!wasDeleted) setRowOpen(false);
  }

  function startDeletion() {
    offset.set(
      withTiming(width, ANIMATION_CONFIG, (isFinished) => {
        if (isFinished) scheduleOnRN(finishDeletion);
      }),
    );
  }

  function handleRelease({ distance, projectedDistance }) {
    // Momentum can cancel a full swipe, but never completes one.
    if (Math.min(distance, projectedDistance) > width * FULL_SWIPE_WIDTH_RATIO) startDeletion();
    else setRowOpen(projectedDistance > DELETE_ACTION_OFFSET / 2);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.row}>
        <DeleteAction offset={offset} isRevealed={isOpen} onPress={startDeletion} />
        <Animated.View style={translationStyle}>
          <EventCard
            occurrence={occurrence}
            accessibilityActions={[{ name: 'delete', label: getText('common.delete') }]}
            onAccessibilityAction={onDelete}
            onPress={() => (isOpen ? setRowOpen(false) : openEvent(eventId))}
            style={styles.card}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: CARD_SPACING },
  card: { marginBottom: 0 },
});
