import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listMonthWeeks, listWeekdays } from '../../domain/lists/calendarMonth';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DayCell, MAX_GRID_FONT_SCALE } from './DayCell';
import { MonthSwipeArea } from './MonthSwipeArea';

/** In a narrower window the card extends into the gutters, so that a day stays 44 points wide. */
const MIN_REGULAR_WINDOW_WIDTH = 354;

export function MonthGrid({ monthStart, eventsByDate, selectedDate, onSelectDate, onShiftMonth }) {
  const firstWeekday = useDeviceStore((state) => state.firstWeekday);
  const today = useDeviceStore((state) => state.today);
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;

  // Positional keys let a month change update the cells instead of mounting new ones.
  function renderCell(date, columnIndex) {
    return (
      <View key={columnIndex} style={styles.column}>
        {date !== null && (
          <DayCell
            date={date}
            events={eventsByDate.get(date)}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date)}
          />
        )}
      </View>
    );
  }

  return (
    <Card style={[styles.card, isNarrow && styles.extendedCard]}>
      <WeekdayRow firstWeekday={firstWeekday} />
      <MonthSwipeArea monthStart={monthStart} onShiftMonth={onShiftMonth}>
        {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map(renderCell)}
          </View>
        ))}
      </MonthSwipeArea>
    </Card>
  );
}

/** Hidden from screen readers, since each day's label names its weekday. */
function WeekdayRow({ firstWeekday }) {
  const { colors } = useAppTheme();
  const { weekdayInitials } = useTranslator().calendarNames;
  return (
    <View aria-hidden style={[styles.row, styles.weekdays]}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <AppText
          key={weekday}
          variant="captionStrong"
          color={colors.secondaryText}
          align="center"
          maxFontScale={MAX_GRID_FONT_SCALE}
          style={styles.column}
        >
          {weekdayInitials[weekday]}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingVertical: 8, overflow: 'hidden' },
  extendedCard: { marginHorizontal: -11, paddingHorizontal: 0 },
  row: { flexDirection: 'row' },
  weekdays: { paddingVertical: 8 },
  column: { flex: 1 },
});
