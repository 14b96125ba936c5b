import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useCountdownText } from '../../hooks/useCountdownText';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { RADII, RAISED_SHADOW } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { AgeBadge } from '../events/AgeBadge';
import { HERO_ICON_CLEARANCE, HeroBackground } from '../events/HeroBackground';

/** `topPadding` is the height of the bar that overlays the hero's top. */
export function DetailHero({ occurrence, topPadding }) {
  const { event } = occurrence;
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  const countdownText = useCountdownText(occurrence);
  const isToday = useDeviceStore((state) => state.today === occurrence.date);

  return (
    <View style={[styles.hero, styles.corners, { paddingTop: topPadding }]}>
      <HeroBackground
        category={event.category}
        hasConfetti={isToday}
        iconCenterY={topPadding + 4}
        style={styles.corners}
      />
      <View style={styles.title}>
        <AppText role="heading" variant="title" color={colors.onHero}>
          {event.title}
        </AppText>
      </View>
      <AppText variant="detailCountdown" color={colors.onHero}>
        {countdownText}
      </AppText>
      <View style={styles.badges}>
        <Badge
          isLarge
          label={getText(`category.${event.category}`)}
          color={colors.onHero}
          backgroundColor={colors.heroBadge}
        />
        <AgeBadge occurrence={occurrence} isOnHero />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: 20, paddingBottom: 22, boxShadow: RAISED_SHADOW },
  corners: { borderBottomLeftRadius: RADII.hero, borderBottomRightRadius: RADII.hero },
  title: { paddingTop: 10, paddingBottom: 4, paddingEnd: HERO_ICON_CLEARANCE },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 10 },
});
