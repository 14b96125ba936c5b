import { StyleSheet, View } from 'react-native';

import { splitDate } from '../../domain/dates/calendarDate';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { RADII } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { DayDots } from './DayDots';

/** Two digits at a larger scale would not fit a seventh of the screen's width. */
export const MAX_GRID_FONT_SCALE = 1.6;

export function DayCell({ date, events, isToday, isSelected, onPress }) {
  const { colors } = useAppTheme();
  const { getText, formatDate, formatNumber } = useTranslator();
  const { color, ...highlightStyle } = selectCellColors(colors, { isToday, isSelected });
  const label = getText(isToday ? 'calendar.todayLabel' : 'calendar.dayLabel', {
    date: formatDate(date, 'long'),
    events:
      events.length === 0
        ? getText('calendar.noEvents')
        : getText('calendar.eventCount', { count: events.length }),
  });

  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.cell}>
      <View style={[styles.highlight, highlightStyle]}>
        <AppText
          variant="bodyStrong"
          color={color}
          align="center"
          maxFontScale={MAX_GRID_FONT_SCALE}
        >
          {formatNumber(splitDate(date).day)}
        </AppText>
        <View style={styles.dots}>
          {events.length > 0 && <DayDots events={events} plusColor={color} />}
        </View>
      </View>
    </Touchable>
  );
}

function selectCellColors(colors, { isToday, isSelected }) {
  if (isSelected) return { color: colors.onPrimary, backgroundColor: colors.primary };
  if (isToday) {
    return { color: colors.accent, backgroundColor: colors.accentTint, borderColor: colors.accent };
  }
  return { color: colors.text };
}

const styles = StyleSheet.create({
  cell: { padding: 1 },
  highlight: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dots: { height: 10, justifyContent: 'center' },
});
