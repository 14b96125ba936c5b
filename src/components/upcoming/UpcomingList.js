import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { splitDate } from '../../domain/dates/calendarDate';
import { createUpcomingRows } from '../../domain/lists/upcoming';
import { useAgendaStore, useDeviceStore, useTranslator } from '../../hooks/useStores';
import { useTabListRef } from '../../hooks/useTabListRef';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { SectionLabel } from '../common/Section';
import { VirtualList } from '../common/VirtualList';
import { ADD_BUTTON_CLEARANCE } from '../events/AddEventButton';
import { EventCard } from '../events/EventCard';
import { NextEventHero } from './NextEventHero';
import { UpcomingBanners } from './UpcomingBanners';

export function UpcomingList() {
  const occurrences = useAgendaStore((state) => state.upcoming);
  const today = useDeviceStore((state) => state.today);
  const rows = useMemo(() => createUpcomingRows(occurrences, today), [occurrences, today]);
  const listRef = useTabListRef();
  if (rows.length === 0) return <NothingUpcomingState />;

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={UpcomingBanners}
      bottomPadding={ADD_BUTTON_CLEARANCE}
    />
  );
}

function renderRow({ item: row }) {
  if (row.type === 'hero') return <NextEventHero occurrence={row.occurrence} />;
  if (row.type === 'month') return <MonthLabel monthStart={row.monthStart} />;
  return <EventCard occurrence={row.occurrence} />;
}

function MonthLabel({ monthStart }) {
  const { formatDate } = useTranslator();
  const currentYear = useDeviceStore((state) => splitDate(state.today).year);
  const format = splitDate(monthStart).year === currentYear ? 'month' : 'monthWithYear';
  return <SectionLabel style={styles.monthLabel}>{formatDate(monthStart, format)}</SectionLabel>;
}

function NothingUpcomingState() {
  const { getText } = useTranslator();
  return (
    <MessageState
      header={<UpcomingBanners />}
      bottomPadding={ADD_BUTTON_CLEARANCE}
      icon="hourglass-outline"
      title={getText('upcoming.noneTitle')}
      body={getText('upcoming.noneBody')}
    >
      <Button
        variant="secondary"
        icon="albums-outline"
        label={getText('upcoming.showAll')}
        onPress={() => router.navigate('/all')}
      />
    </MessageState>
  );
}

const styles = StyleSheet.create({
  monthLabel: { paddingTop: 6, paddingBottom: 8 },
});
