import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';

export function FieldHint({ children }) {
  const { colors } = useAppTheme();
  return (
    <AppText variant="caption" color={colors.secondaryText} style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 4 },
});
