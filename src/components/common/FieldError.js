import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }) {
  const { colors } = useAppTheme();
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color={colors.danger} />
      <AppText variant="caption" color={colors.danger} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  message: { flex: 1 },
});
