import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEventEditor } from '../../hooks/useEventEditor';
import { useTranslator } from '../../hooks/useStores';
import { formatError } from '../../i18n/errorText';
import { GUTTER } from '../../theme/layout';
import { Button } from '../common/Button';
import { DiscardDialog } from '../common/DiscardDialog';
import { FieldError } from '../common/FieldError';
import { Footer } from '../common/Footer';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { StackHeader } from '../common/StackHeader';
import { CategoryField } from './CategoryField';
import { DateFields } from './DateFields';
import { FormTextField } from './FormTextField';
import { ReminderFields } from './ReminderFields';
import { RepeatFields } from './RepeatFields';

/** The section that shows each field's error, in screen order. */
const FIELD_SECTIONS = {
  title: 'title',
  date: 'when',
  originYear: 'when',
  intervalN: 'repeat',
  reminderDays: 'reminders',
  note: 'note',
};

/** Keeps the error and the controls under a focused field above the footer. */
const CARET_CLEARANCE = 104;

export function EventEditor({ title, initialForm, onSave }) {
  const translator = useTranslator();
  const { getText } = translator;
  const insets = useSafeAreaInsets();
  const {
    texts,
    setTexts,
    form,
    setForm,
    invalidFields,
    submitForm,
    saveError,
    discardDialogProps,
  } = useEventEditor(initialForm, onSave);
  const scrollViewRef = useRef(null);
  const [sectionOffsets, setSectionOffsets] = useState({});
  const [visibleSheet, setVisibleSheet] = useState(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function handleSave() {
    const rejectedFields = submitForm();
    const firstField = Object.keys(FIELD_SECTIONS).find((field) => rejectedFields.includes(field));
    if (firstField === undefined) return;
    scrollViewRef.current.scrollTo({ y: sectionOffsets[FIELD_SECTIONS[firstField]] });
  }

  function renderSection(name, fields) {
    const storeOffset = ({ nativeEvent }) =>
      setSectionOffsets((offsets) => ({ ...offsets, [name]: nativeEvent.layout.y }));
    return (
      <Section title={getText(`editor.${name}`)} onLayout={storeOffset}>
        {fields}
      </Section>
    );
  }

  const textProps = { texts, onChange: setTexts, invalidFields };
  const formProps = { form, onChange: setForm, invalidFields };

  return (
    <Screen>
      <StackHeader title={title} closeLabel={getText('common.cancel')} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.sections}>
          {renderSection(
            'title',
            <FormTextField
              field="title"
              autoFocus={texts.title === ''}
              returnKeyType={form.date === null ? 'next' : 'done'}
              onSubmitEditing={form.date === null ? () => setVisibleSheet('date') : undefined}
              {...textProps}
            />,
          )}
          {renderSection('category', <CategoryField {...formProps} />)}
          {renderSection(
            'when',
            <DateFields
              visibleSheet={visibleSheet}
              onSheetChange={setVisibleSheet}
              {...formProps}
            />,
          )}
          {renderSection('repeat', <RepeatFields {...formProps} />)}
          {renderSection('reminders', <ReminderFields {...formProps} />)}
          {renderSection('note', <FormTextField field="note" multiline {...textProps} />)}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {saveError && (
            <FieldError message={formatError(translator, saveError, 'editor.saveFailed')} />
          )}
          <Button label={getText('common.save')} onPress={handleSave} />
        </Footer>
      </KeyboardStickyView>
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 18, paddingHorizontal: GUTTER, paddingBottom: 24 },
});
