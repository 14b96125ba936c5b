import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

export function FieldHint({ children }) {
  const { colors } = useTheme();
  return (
    <AppText variant="caption" color={colors.secondaryText} style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 4 },
});
