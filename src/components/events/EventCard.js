import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useOccurrenceTexts } from '../../hooks/useOccurrenceTexts';
import { useDeviceStore } from '../../hooks/useStores';
import { selectShortDateFormat } from '../../i18n/eventText';
import { addAlpha } from '../../theme/colors';
import { RADII, SIZES } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { Touchable } from '../common/Touchable';
import { AgeBadge } from './AgeBadge';
import { CategoryTile } from './CategoryTile';
import { openEvent } from './openEvent';

export const CARD_SPACING = 12;

/** In a narrower window, a countdown beside the title would squeeze it. */
const MIN_UNSTACKED_WIDTH = 350;

/** One occurrence in a list. It opens Event Detail unless given `onPress`; `caption` replaces the date. */
export const EventCard = memo(function EventCard({ occurrence, caption, style, ...props }) {
  const { event } = occurrence;
  const { categories, colors, isLargeText } = useAppTheme();
  const isNarrow = useWindowDimensions().width < MIN_UNSTACKED_WIDTH;
  const isStacked = isLargeText || isNarrow;
  const { base, text, tint } = categories[event.category];
  const dateFormat = useDeviceStore(({ today }) => selectShortDateFormat(occurrence.date, today));
  const { countdownText, dateText, accessibilityLabel } = useOccurrenceTexts(
    occurrence,
    dateFormat,
  );

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => openEvent(event.id)}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...props}
    >
      <Gradient
        colors={[tint, addAlpha(base, 0)]}
        locations={[0, 0.7]}
        style={StyleSheet.absoluteFill}
      />
      <CategoryTile category={event.category} size={isLargeText ? 40 : undefined} />
      <View style={styles.content}>
        <View style={!isStacked && styles.titleLine}>
          <AppText
            variant="bodyStrong"
            numberOfLines={isLargeText ? 4 : 2}
            style={!isStacked && styles.title}
          >
            {event.title}
          </AppText>
          <AppText variant="button" color={text}>
            {countdownText}
          </AppText>
        </View>
        <View style={[styles.captionLine, !isStacked && styles.alignedToEnd]}>
          <AppText variant="caption" color={colors.secondaryText} style={styles.caption}>
            {caption ?? dateText}
          </AppText>
          <AgeBadge occurrence={occurrence} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: SIZES.eventCard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: CARD_SPACING,
    paddingVertical: 11,
    paddingStart: 12,
    paddingEnd: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  captionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  alignedToEnd: { justifyContent: 'flex-end' },
  caption: { flexGrow: 1, maxWidth: '100%' },
});
