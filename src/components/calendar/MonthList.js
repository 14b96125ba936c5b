import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createMonthRows } from '../../domain/lists/calendarMonth';
import { useTranslator } from '../../hooks/useStores';
import { useTabListRef } from '../../hooks/useTabListRef';
import { GUTTER } from '../../theme/layout';
import { Banner } from '../common/Banner';
import { SectionLabel } from '../common/Section';
import { VirtualList } from '../common/VirtualList';
import { OccurrenceCard } from './OccurrenceCard';
import { TODAY_BUTTON_CLEARANCE } from './TodayButton';

/** The month's occurrences under `children`, which scroll with them. */
export function MonthList({ monthStart, eventsByDate, children }) {
  const rows = useMemo(() => createMonthRows(eventsByDate), [eventsByDate]);
  const listRef = useTabListRef(monthStart);

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ event, date }) => `${date}:${event.id}`}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <MonthSummary occurrenceCount={rows.length} />
        </View>
      }
      bottomPadding={TODAY_BUTTON_CLEARANCE}
    />
  );
}

function renderRow({ item: { event, date } }) {
  return <OccurrenceCard event={event} date={date} />;
}

function MonthSummary({ occurrenceCount }) {
  const { getText } = useTranslator();
  if (occurrenceCount > 0) {
    return (
      <SectionLabel>{getText('calendar.eventCount', { count: occurrenceCount })}</SectionLabel>
    );
  }
  return (
    <Banner
      icon="calendar-clear-outline"
      tone="accent"
      title={getText('calendar.emptyMonthTitle')}
      body={getText('calendar.emptyMonthBody')}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GUTTER, paddingBottom: 8 },
});
