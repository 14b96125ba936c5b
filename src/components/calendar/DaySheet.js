import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitDate } from '../../domain/dates/calendarDate';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { GUTTER, SIZES } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { Sheet } from '../common/Sheet';
import { VirtualList } from '../common/VirtualList';
import { CARD_SPACING } from '../events/EventCard';
import { openEvent, openNewEvent } from '../events/openEvent';
import { OccurrenceCard } from './OccurrenceCard';

export function DaySheet({ date, events, isVisible, onClose }) {
  const { getText, formatDate } = useTranslator();
  const currentYear = useDeviceStore((state) => splitDate(state.today).year);
  const title = formatDate(date, splitDate(date).year === currentYear ? 'long' : 'longWithYear');

  function selectEvent(eventId) {
    onClose();
    openEvent(eventId);
  }

  function addEvent() {
    onClose();
    openNewEvent(date);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      {events.length === 0 ? (
        <EmptyDay />
      ) : (
        <DayList key={date} date={date} events={events} onSelect={selectEvent} />
      )}
      <Button
        variant={events.length === 0 ? 'primary' : 'secondary'}
        icon="add"
        label={getText('calendar.addOnDay')}
        onPress={addEvent}
      />
    </Sheet>
  );
}

/** FlashList has no height of its own, so its parent takes the content's and shrinks to fit. */
function DayList({ date, events, onSelect }) {
  const { getText, formatTime } = useTranslator();
  const [contentHeight, setContentHeight] = useState(0);
  const minContentHeight = events.length * (SIZES.eventCard + CARD_SPACING);

  function renderRow({ item: event }) {
    return (
      <OccurrenceCard
        event={event}
        date={date}
        caption={event.time === null ? getText('calendar.allDay') : formatTime(event.time)}
        onPress={() => onSelect(event.id)}
      />
    );
  }

  return (
    <View style={[styles.list, { height: Math.max(contentHeight, minContentHeight) }]}>
      <VirtualList
        data={events}
        renderItem={renderRow}
        keyExtractor={(event) => event.id}
        alwaysBounceVertical={false}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        bottomPadding={0}
      />
    </View>
  );
}

function EmptyDay() {
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  return (
    <View style={styles.emptyDay}>
      <IconCircle icon="calendar-clear-outline" tone="accent" size={56} />
      <AppText color={colors.secondaryText} align="center">
        {getText('calendar.emptyDay')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the sheet's gutters, which `VirtualList` has too.
  list: { flexShrink: 1, marginHorizontal: -GUTTER },
  emptyDay: { alignItems: 'center', gap: 12, paddingVertical: GUTTER },
});
