import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { findCapacityError, findTextError } from '../../domain/events/giftIdeas';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGiftIdeaActions } from '../../hooks/useGiftIdeaActions';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useStores';
import { SIZES } from '../../theme/layout';
import { AppTextInput } from '../common/AppTextInput';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { GiftIdeaError } from './GiftIdeaError';

/** Keeps the keyboard open after each idea. Return closes it once the input is empty. */
export function NewGiftIdeaRow({ record, text, onChangeText, onSaved }) {
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  const { playImpact } = useHaptics();
  const { addGiftIdea } = useGiftIdeaActions(record.event.id);
  const inputRef = useRef(null);
  const hasText = text.trim() !== '';
  const inputError = findCapacityError(record) ?? findTextError(text);

  const { runAction: saveText, error: saveError } = useAsyncAction(async () => {
    if (inputError !== null) return;
    await addGiftIdea(text);
    onSaved(text);
    playImpact();
  });

  return (
    <>
      <View style={styles.row}>
        <Pressable aria-hidden onPress={() => inputRef.current.focus()} style={styles.icon}>
          <Icon name="add" size={24} color={colors.accent} />
        </Pressable>
        <AppTextInput
          ref={inputRef}
          label={getText('giftIdeas.add')}
          placeholder={getText('giftIdeas.add')}
          placeholderTextColor={colors.accent}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={saveText}
          returnKeyType="done"
          submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
          style={styles.input}
        />
        {hasText && (
          <IconButton
            variant="primary"
            icon="checkmark"
            label={getText('giftIdeas.saveNew')}
            disabled={inputError !== null}
            onPress={saveText}
          />
        )}
      </View>
      {hasText && <GiftIdeaError error={inputError ?? saveError} style={styles.error} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { alignSelf: 'stretch', justifyContent: 'center', paddingEnd: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control,
    paddingVertical: 8,
    paddingHorizontal: 0,
    marginEnd: 8,
  },
  error: { paddingBottom: 12 },
});
