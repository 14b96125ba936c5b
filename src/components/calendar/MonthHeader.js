import { useWindowDimensions } from 'react-native';

import { splitDate } from '../../domain/dates/calendarDate';
import { canAddMonths } from '../../domain/lists/calendarMonth';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useStores';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';

/** The window width, at the default text size, that fits the longest title on one line. */
const MIN_SINGLE_LINE_WIDTH = 360;

export function MonthHeader({ monthStart, onShiftMonth }) {
  const { getText, formatDate, formatNumber } = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  // If only long month names wrapped, the arrows would move between two taps.
  const title =
    width / fontScale >= MIN_SINGLE_LINE_WIDTH
      ? formatDate(monthStart, 'monthWithYear')
      : `${formatDate(monthStart, 'month')}\n${formatNumber(splitDate(monthStart).year)}`;
  useAnnouncement(title);

  return (
    <TabHeader title={title}>
      <IconButton
        icon="chevron-back"
        label={getText('calendar.previousMonth')}
        disabled={!canAddMonths(monthStart, -1)}
        onPress={() => onShiftMonth(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={getText('calendar.nextMonth')}
        disabled={!canAddMonths(monthStart, 1)}
        onPress={() => onShiftMonth(1)}
      />
    </TabHeader>
  );
}
