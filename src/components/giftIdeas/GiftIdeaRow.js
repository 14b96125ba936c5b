import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useGiftIdeaActions } from '../../hooks/useGiftIdeaActions';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useStores';
import { SIZES } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Dialog } from '../common/Dialog';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

/** Memoized, because each keystroke in the section renders the list again. */
export const GiftIdeaRow = memo(function GiftIdeaRow({ giftIdea, onEdit }) {
  const { id, eventId, text, bought } = giftIdea;
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  const { playSelection } = useHaptics();
  const showErrorToast = useErrorToast();
  const { deleteGiftIdea, setGiftIdeaBought } = useGiftIdeaActions(eventId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function requestDeletion() {
    Keyboard.dismiss();
    setIsConfirmingDeletion(true);
  }

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    deleteGiftIdea(id).catch(showErrorToast);
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={text}
        aria-checked={bought}
        accessibilityHint={getText('giftIdeas.boughtHint')}
        onPress={() => setGiftIdeaBought(id, !bought).then(playSelection, showErrorToast)}
        style={styles.checkbox}
      >
        <Icon
          name={bought ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={bought ? colors.success : colors.secondaryText}
        />
      </Touchable>
      <Touchable
        aria-label={getText('giftIdeas.edit', { text })}
        onPress={() => onEdit(id, text)}
        style={styles.text}
      >
        <AppText
          color={bought ? colors.secondaryText : colors.text}
          style={bought && styles.bought}
        >
          {text}
        </AppText>
      </Touchable>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={getText('giftIdeas.delete', { text })}
        onPress={requestDeletion}
      />
      {/* Mounted on demand, since a list can have 200 rows. */}
      {isConfirmingDeletion && (
        <Dialog
          isVisible
          icon="trash-outline"
          title={getText('giftIdeas.deleteTitle')}
          body={getText('giftIdeas.deleteBody', { text })}
          confirmLabel={getText('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding, so that their icons align with its content.
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, marginHorizontal: -10 },
  checkbox: {
    width: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, minHeight: SIZES.control, justifyContent: 'center', paddingVertical: 12 },
  bought: { textDecorationLine: 'line-through' },
});
