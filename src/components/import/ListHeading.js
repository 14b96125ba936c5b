import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../theme/layout';
import { SectionLabel } from '../common/Section';
import { TextButton } from '../common/TextButton';

export function ListHeading({ title, actionLabel, onAction }) {
  return (
    <View style={styles.heading}>
      <SectionLabel style={styles.title}>{title}</SectionLabel>
      {onAction && <TextButton label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { maxWidth: '100%', paddingVertical: 6 },
  action: { paddingHorizontal: 4 },
});
