import { Image, StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icon-small.png';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useServices } from '../../hooks/useRuntime';
import { useTranslator } from '../../hooks/useStores';
import { RADII } from '../../theme/layout';
import { AppText } from '../common/AppText';

export function AppIdentity() {
  const { system } = useServices();
  const { colors } = useAppTheme();
  const { getText } = useTranslator();

  return (
    <View accessible style={styles.identity}>
      <Image source={appIcon} style={styles.icon} />
      <AppText variant="title" align="center">
        {getText('common.appName')}
      </AppText>
      <AppText align="center">{getText('about.tagline')}</AppText>
      <AppText variant="caption" color={colors.secondaryText} align="center">
        {getText('about.version', { version: system.getAppVersion() })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 4, paddingVertical: 8 },
  icon: { alignSelf: 'center', width: 96, height: 96, marginBottom: 8, borderRadius: RADII.card },
});
