import { useState } from 'react';

import { DaySheet } from '../../src/components/calendar/DaySheet';
import { MonthGrid } from '../../src/components/calendar/MonthGrid';
import { MonthHeader } from '../../src/components/calendar/MonthHeader';
import { MonthList } from '../../src/components/calendar/MonthList';
import { TodayButton } from '../../src/components/calendar/TodayButton';
import { Screen } from '../../src/components/common/Screen';
import { useCalendarMonth } from '../../src/hooks/useCalendarMonth';

export default function CalendarScreen() {
  const { monthStart, eventsByDate, isCurrentMonth, shiftMonth, showCurrentMonth } =
    useCalendarMonth();
  // `date` outlives `isVisible`, so that the sheet keeps its content while it fades out.
  const [daySheet, setDaySheet] = useState(null);
  // The month also changes at midnight, when the sheet may be open.
  if (daySheet !== null && !eventsByDate.has(daySheet.date)) setDaySheet(null);

  return (
    <Screen>
      <MonthHeader monthStart={monthStart} onShiftMonth={shiftMonth} />
      <MonthList monthStart={monthStart} eventsByDate={eventsByDate}>
        <MonthGrid
          monthStart={monthStart}
          eventsByDate={eventsByDate}
          selectedDate={daySheet?.isVisible ? daySheet.date : null}
          onSelectDate={(date) => setDaySheet({ date, isVisible: true })}
          onShiftMonth={shiftMonth}
        />
      </MonthList>
      {!isCurrentMonth && <TodayButton onPress={showCurrentMonth} />}
      {daySheet !== null && (
        <DaySheet
          date={daySheet.date}
          events={eventsByDate.get(daySheet.date)}
          isVisible={daySheet.isVisible}
          onClose={() => setDaySheet({ ...daySheet, isVisible: false })}
        />
      )}
    </Screen>
  );
}
