import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Puts two `children` side by side, or stacks them if their content does not fit. */
export function PairRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
