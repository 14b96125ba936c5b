import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { findInvalidFormFields, toEventInput } from '../domain/editor/eventForm';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useErrorToast } from './useErrorToast';
import { useHaptics } from './useHaptics';
import { useRuntime } from './useRuntime';

const NO_FIELDS = [];

/**
 * The editor's state. `saveInput(input)` stores a valid input; the screen then closes. `texts`
 * overrides the title and note of `form`, so that typing does not render the other fields again.
 */
export function useEventEditor(initialForm, saveInput) {
  const { notifications } = useRuntime();
  const { playImpact } = useHaptics();
  const showErrorToast = useErrorToast();
  const [form, setForm] = useState(initialForm);
  const [texts, setTexts] = useState({ title: initialForm.title, note: initialForm.note });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  const input = toEventInput({ ...form, ...texts });
  const invalidFields = findInvalidFormFields({ ...form, ...texts });
  const hasChanges = JSON.stringify(input) !== JSON.stringify(toEventInput(initialForm));
  const discardDialogProps = useDiscardGuard(hasChanges && !isSaved);

  const { runAction: saveForm, error: saveError } = useAsyncAction(async () => {
    await saveInput(input);
    setIsSaved(true);
    playImpact();
    if (input.reminders.length > 0) notifications.requestPermission().catch(showErrorToast);
  });

  // The discard guard must see `isSaved` before the screen closes.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  /** Saves a valid form. Returns the names of the invalid fields. */
  function submitForm() {
    setWasSubmitted(true);
    if (invalidFields.length === 0 && !isSaved) saveForm();
    return invalidFields;
  }

  return {
    texts,
    setTexts,
    form,
    setForm,
    invalidFields: wasSubmitted ? invalidFields : NO_FIELDS,
    submitForm,
    saveError,
    discardDialogProps,
  };
}
