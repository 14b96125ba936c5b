import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { findTextError } from '../../domain/events/giftIdeas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGiftIdeaActions } from '../../hooks/useGiftIdeaActions';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useStores';
import { SIZES } from '../../theme/layout';
import { DiscardDialog } from '../common/DiscardDialog';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';
import { GiftIdeaError } from './GiftIdeaError';

/** Replaces the row of `giftIdea`. Its buttons are beside the input, clear of the keyboard. */
export function GiftIdeaEditor({ giftIdea, text, onChangeText, onClose }) {
  const { getText } = useTranslator();
  const { playImpact } = useHaptics();
  const { editGiftIdea } = useGiftIdeaActions(giftIdea.eventId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const inputError = findTextError(text);

  const { runAction: saveText, error: saveError } = useAsyncAction(async () => {
    if (inputError !== null) return;
    await editGiftIdea(giftIdea.id, text);
    onClose();
    playImpact();
  });

  function cancelEditing() {
    Keyboard.dismiss();
    if (text === giftIdea.text) onClose();
    else setIsConfirmingDiscard(true);
  }

  return (
    <View style={styles.editor}>
      <View style={styles.row}>
        <TextField
          autoFocus
          multiline
          label={getText('giftIdeas.text')}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={saveText}
          returnKeyType="done"
          submitBehavior="submit"
          isInvalid={inputError !== null}
          style={styles.input}
        />
        <IconButton icon="close" label={getText('common.cancel')} onPress={cancelEditing} />
        <IconButton
          variant="primary"
          icon="checkmark"
          label={getText('common.save')}
          disabled={inputError !== null}
          onPress={saveText}
        />
      </View>
      <GiftIdeaError error={inputError ?? saveError} />
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 8, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 12,
    paddingTop: 11,
    paddingBottom: 11,
  },
});
