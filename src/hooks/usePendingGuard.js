import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useReloadLock } from './useReloadLock';
import { useServices } from './useRuntime';

/** Keeps the screen open while `isPending`, and answers an attempt to leave with `message`. */
export function usePendingGuard(isPending, message) {
  const navigation = useNavigation();
  const { toast } = useServices();

  useReloadLock(isPending);
  usePreventRemove(isPending, () => toast.showToast(message));
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isPending });
  }, [isPending, navigation]);
}
