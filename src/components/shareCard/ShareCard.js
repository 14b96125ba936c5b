import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useOccurrenceTexts } from '../../hooks/useOccurrenceTexts';
import { useDeviceStore } from '../../hooks/useStores';
import { CARD_HEIGHT, CARD_WIDTH } from './cardLayout';
import { ShareCardArt } from './ShareCardArt';
import { ShareCardBadge } from './ShareCardBadge';
import { ShareCardText } from './ShareCardText';

/** The card cannot grow, so a text takes the first variant whose `maxLength` it meets. */
const TITLE_SIZES = [
  { variant: 'title', maxLength: 56 },
  { variant: 'heading', maxLength: Infinity },
];
const COUNTDOWN_SIZES = [
  { variant: 'shareCountdown', maxLength: 10 },
  { variant: 'detailCountdown', maxLength: 12 },
  { variant: 'heroCountdown', maxLength: Infinity },
];
const DATE_SIZES = [
  { variant: 'body', maxLength: 34 },
  { variant: 'small', maxLength: Infinity },
];
const MAX_TITLE_LINE_COUNT = 6;

function selectVariant(sizes, text) {
  return sizes.find(({ maxLength }) => text.length <= maxLength).variant;
}

/** The view that becomes the image: opaque, with square corners, and the same in both themes. */
export function ShareCard({ ref, occurrence, unit }) {
  const { title, category } = occurrence.event;
  const { colors } = useAppTheme();
  const isToday = useDeviceStore((state) => state.today === occurrence.date);
  const { countdownText, dateText, accessibilityLabel } = useOccurrenceTexts(
    occurrence,
    'longWithYear',
  );

  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={accessibilityLabel}
      collapsable={false}
      style={[
        styles.card,
        {
          width: CARD_WIDTH * unit,
          height: CARD_HEIGHT * unit,
          gap: 4 * unit,
          padding: 28 * unit,
          backgroundColor: colors.heroStart,
        },
      ]}
    >
      <ShareCardArt category={category} hasConfetti={isToday} unit={unit} />
      <ShareCardBadge occurrence={occurrence} unit={unit} />
      <ShareCardText
        variant={selectVariant(TITLE_SIZES, title)}
        unit={unit}
        numberOfLines={MAX_TITLE_LINE_COUNT}
      >
        {title}
      </ShareCardText>
      <ShareCardText variant={selectVariant(COUNTDOWN_SIZES, countdownText)} unit={unit}>
        {countdownText}
      </ShareCardText>
      <ShareCardText variant={selectVariant(DATE_SIZES, dateText)} unit={unit}>
        {dateText}
      </ShareCardText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-end', overflow: 'hidden' },
});
