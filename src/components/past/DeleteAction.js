import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { RADII } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const BUTTON_WIDTH = 88;
const CARD_GAP = 8;

/** The swipe offset at which the whole button is visible. */
export const DELETE_ACTION_OFFSET = BUTTON_WIDTH + CARD_GAP;

/** Fills the space that a card leaves when it moves by the shared value `offset`. */
export function DeleteAction({ offset, isRevealed, onPress }) {
  const { colors, isLargeText } = useAppTheme();
  const label = useTranslator().getText('common.delete');
  const widthStyle = useAnimatedStyle(() => ({ width: Math.max(0, offset.get() - CARD_GAP) }));

  return (
    <Animated.View aria-hidden={!isRevealed} style={[styles.container, widthStyle]}>
      <Touchable
        aria-label={label}
        focusable={isRevealed}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors.danger }]}
      >
        <Icon name="trash-outline" size={isLargeText ? 32 : 22} color={colors.onPrimary} />
        {!isLargeText && (
          <AppText variant="captionStrong" color={colors.onPrimary}>
            {label}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    alignItems: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  button: {
    flex: 1,
    width: '100%',
    minWidth: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
