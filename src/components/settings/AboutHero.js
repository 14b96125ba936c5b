import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useRuntime';
import { useTranslator } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { HERO_ICON_CLEARANCE, HeroBackground } from '../events/HeroBackground';

export function AboutHero() {
  const { system } = useServices();
  const { colors } = useTheme();
  const { getText } = useTranslator();

  return (
    <View style={styles.hero}>
      {/* The wedding gradient is the one in the app's accent colour. */}
      <HeroBackground category="wedding" style={styles.background} />
      <View style={styles.texts}>
        <AppText variant="heroCountdown" color={colors.onHero}>
          {getText('common.appName')}
        </AppText>
        <AppText variant="small" color={colors.onHero}>
          {getText('about.tagline')}
        </AppText>
      </View>
      <Badge
        isLarge
        label={getText('about.version', { version: system.getAppVersion() })}
        color={colors.onHero}
        backgroundColor={colors.heroBadge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'flex-start', gap: 14, padding: 20 },
  background: { borderRadius: RADII.hero },
  texts: { alignSelf: 'stretch', gap: 4, paddingEnd: HERO_ICON_CLEARANCE },
});
