import { useMemo, useState } from 'react';

import { addMonths, getMonthStart } from '../domain/dates/calendarDate';
import { listLiveEvents } from '../domain/events/records';
import { canAddMonths, groupEventsByDate } from '../domain/lists/calendarMonth';
import { useDeviceStore, useEventStore } from './useStores';

/** The visible month and its events. It follows today's date unless the user chose another month. */
export function useCalendarMonth() {
  const records = useEventStore((state) => state.records);
  const currentMonthStart = useDeviceStore((state) => getMonthStart(state.today));
  const [selectedMonthStart, setSelectedMonthStart] = useState(null);
  const monthStart = selectedMonthStart ?? currentMonthStart;

  const events = useMemo(() => listLiveEvents(records), [records]);
  const eventsByDate = useMemo(() => groupEventsByDate(events, monthStart), [events, monthStart]);

  function shiftMonth(monthCount) {
    if (!canAddMonths(monthStart, monthCount)) return;
    const targetMonthStart = addMonths(monthStart, monthCount);
    setSelectedMonthStart(targetMonthStart === currentMonthStart ? null : targetMonthStart);
  }

  return {
    monthStart,
    eventsByDate,
    isCurrentMonth: monthStart === currentMonthStart,
    shiftMonth,
    showCurrentMonth: () => setSelectedMonthStart(null),
  };
}
