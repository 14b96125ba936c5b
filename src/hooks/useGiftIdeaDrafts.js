import { useCallback, useState } from 'react';

import { useDiscardGuard } from './useDiscardGuard';
import { useLiveRecord } from './useLiveRecord';

/**
 * Holds the unsaved input of `record`'s gift ideas: `newText`, and `editedTexts`, a map from the
 * id of each idea with an open editor to its text. One guard covers all of it.
 */
export function useGiftIdeaDrafts(record) {
  const [newText, setNewText] = useState('');
  const [editedTexts, setEditedTexts] = useState(new Map());
  const isEventDeleted = useLiveRecord(record.event.id) === null;

  const isModified = ({ id, text }) => editedTexts.has(id) && editedTexts.get(id) !== text;
  const hasUnsavedText = newText.trim() !== '' || record.giftIdeas.some(isModified);
  const discardDialogProps = useDiscardGuard(hasUnsavedText && !isEventDeleted);

  const setEditedText = useCallback((giftIdeaId, text) => {
    setEditedTexts((texts) => new Map(texts).set(giftIdeaId, text));
  }, []);

  function closeEditor(giftIdeaId) {
    setEditedTexts((texts) => new Map([...texts].filter(([id]) => id !== giftIdeaId)));
  }

  /** Keeps whatever was typed after `savedText` while it was being stored. */
  function removeSavedText(savedText) {
    setNewText((text) => (text.startsWith(savedText) ? text.slice(savedText.length) : text));
  }

  return {
    newText,
    setNewText,
    removeSavedText,
    editedTexts,
    setEditedText,
    closeEditor,
    discardDialogProps,
  };
}
