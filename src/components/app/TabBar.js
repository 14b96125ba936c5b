import { Platform, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { SIZES } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** By route name, in reading order. */
export const TABS = {
  index: { icon: 'hourglass', labelKey: 'tabs.upcoming' },
  all: { icon: 'albums', labelKey: 'tabs.all' },
  past: { icon: 'time', labelKey: 'tabs.past' },
  calendar: { icon: 'calendar', labelKey: 'tabs.calendar' },
  settings: { icon: 'settings', labelKey: 'tabs.settings' },
};

/** Labels scale little, as in the system tab bar; on iOS a long press shows one enlarged. */
export function TabBar({ state, navigation, insets }) {
  const { colors } = useAppTheme();
  const { getText } = useTranslator();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      collapsable={false}
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name];
        const label = getText(labelKey);
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.secondaryText;
        return (
          <Touchable
            key={route.key}
            // iOS has no trait for `tab`; VoiceOver reads a button within a tab bar as one.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            <AppText variant="tabLabel" color={color} align="center" numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
