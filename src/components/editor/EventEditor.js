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
import { CategoryField, NoteField, TitleField } from './BasicFields';
import { DateFields } from './DateFields';
import { ReminderFields } from './ReminderFields';
import { RepeatFields } from './RepeatFields';

/** `fieldNames` are the fields whose errors the section shows. */
const SECTIONS = [
  { name: 'title', Fields: TitleField, fieldNames: ['title'] },
  { name: 'category', Fields: CategoryField, fieldNames: [] },
  { name: 'when', Fields: DateFields, fieldNames: ['date', 'originYear'] },
  { name: 'repeat', Fields: RepeatFields, fieldNames: ['intervalN'] },
  { name: 'reminders', Fields: ReminderFields, fieldNames: ['reminderDays'] },
  { name: 'note', Fields: NoteField, fieldNames: ['note'] },
];

export function EventEditor({ title, initialForm, onSave }) {
  const translator = useTranslator();
  const { getText } = translator;
  const insets = useSafeAreaInsets();
  const { form, setForm, invalidFields, submitForm, saveError, discardDialogProps } =
    useEventEditor(initialForm, onSave);
  const scrollViewRef = useRef(null);
  const sectionOffsetsRef = useRef({});
  const [footerHeight, setFooterHeight] = useState(0);

  function handleSave() {
    const rejectedFields = submitForm();
    const section = SECTIONS.find(({ fieldNames }) =>
      fieldNames.some((name) => rejectedFields.includes(name)),
    );
    if (section) scrollViewRef.current.scrollTo({ y: sectionOffsetsRef.current[section.name] });
  }

  return (
    <Screen>
      <StackHeader title={title} closeLabel={getText('common.cancel')} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.sections}>
          {SECTIONS.map(({ name, Fields }) => (
            <Section
              key={name}
              title={getText(`editor.${name}`)}
              onLayout={({ nativeEvent }) => {
                sectionOffsetsRef.current[name] = nativeEvent.layout.y;
              }}
            >
              <Fields form={form} onChange={setForm} invalidFields={invalidFields} />
            </Section>
          ))}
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
