import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

export function SectionLabel({ style, children }) {
  const { colors } = useAppTheme();
  return (
    <AppText
      role="heading"
      variant="sectionLabel"
      color={colors.secondaryText}
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

export function Section({ title, children, ...props }) {
  return (
    <View style={styles.section} {...props}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  label: { paddingHorizontal: 4 },
});
