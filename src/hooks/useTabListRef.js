import { useScrollToTop } from 'expo-router';
import { useEffect, useRef } from 'react';

/**
 * Returns the ref for a tab's list, which scrolls to the top when `contentKey` changes or the
 * selected tab is pressed again.
 */
export function useTabListRef(contentKey) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);
  return listRef;
}
