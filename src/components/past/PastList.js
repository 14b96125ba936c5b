import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { useTabListRef } from '../../hooks/useTabListRef';
import { AppText } from '../common/AppText';
import { VirtualList } from '../common/VirtualList';
import { PastRow } from './PastRow';
import { SNACKBAR_CLEARANCE } from './UndoSnackbar';

/** At most one row is swiped open, and scrolling closes it. */
export function PastList({ occurrences, onDelete }) {
  const [openEventId, setOpenEventId] = useState(null);
  const listRef = useTabListRef();

  async function deleteEvent(event) {
    const wasDeleted = await onDelete(event);
    setOpenEventId((eventId) => (eventId === event.id ? null : eventId));
    return wasDeleted;
  }

  function renderRow({ item: occurrence }) {
    const { event } = occurrence;
    return (
      <PastRow
        occurrence={occurrence}
        isOpen={event.id === openEventId}
        onOpenChange={(isOpen) => setOpenEventId(isOpen ? event.id : null)}
        onDelete={() => deleteEvent(event)}
      />
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={occurrences}
      renderItem={renderRow}
      keyExtractor={({ event }) => event.id}
      ListHeaderComponent={SwipeHint}
      onScrollBeginDrag={() => setOpenEventId(null)}
      bottomPadding={SNACKBAR_CLEARANCE}
    />
  );
}

function SwipeHint() {
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  return (
    <AppText variant="small" color={colors.secondaryText} style={styles.hint}>
      {getText('past.swipeHint')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: 12 },
});
