import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useOccurrenceTexts } from '../../hooks/useOccurrenceTexts';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { RADII, RAISED_SHADOW } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { AgeBadge } from '../events/AgeBadge';
import { CARD_SPACING } from '../events/EventCard';
import { HERO_ICON_CLEARANCE, HeroBackground } from '../events/HeroBackground';
import { openEvent } from '../events/openEvent';

export function NextEventHero({ occurrence }) {
  const { event } = occurrence;
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  const isToday = useDeviceStore((state) => state.today === occurrence.date);
  const { countdownText, dateText, accessibilityLabel } = useOccurrenceTexts(occurrence, 'long');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => openEvent(event.id)}
      style={styles.hero}
    >
      <HeroBackground category={event.category} hasConfetti={isToday} style={styles.background} />
      <View style={styles.heading}>
        <View style={styles.labelLine}>
          <View style={[styles.dot, { backgroundColor: colors.heroDot }]} />
          <AppText variant="sectionLabel" color={colors.onHero} style={styles.text}>
            {getText('upcoming.nextUp')}
          </AppText>
        </View>
        <AppText variant="heading" color={colors.onHero} numberOfLines={4}>
          {event.title}
        </AppText>
      </View>
      <AppText variant="heroCountdown" color={colors.onHero}>
        {countdownText}
      </AppText>
      <View style={styles.dateLine}>
        <AppText variant="small" color={colors.onHero} style={styles.text}>
          {dateText}
        </AppText>
        <AgeBadge occurrence={occurrence} isOnHero />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginBottom: CARD_SPACING,
    padding: 20,
    borderRadius: RADII.hero,
    boxShadow: RAISED_SHADOW,
  },
  background: { borderRadius: RADII.hero },
  heading: {
    minHeight: 62,
    justifyContent: 'space-between',
    gap: 8,
    paddingEnd: HERO_ICON_CLEARANCE,
  },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  dateLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 6,
    marginTop: 8,
  },
  text: { flexShrink: 1 },
});
