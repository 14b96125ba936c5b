import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useReloadLock } from './useReloadLock';

/**
 * Intercepts every way of leaving the screen while `hasUnsavedChanges`. Returns the props of
 * `DiscardDialog`.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  useReloadLock(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    isVisible: blockedAction !== null,
    onCancel: () => setBlockedAction(null),
    onConfirm: () => {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
