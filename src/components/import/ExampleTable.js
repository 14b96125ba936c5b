import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';

/** The smallest sheet that can be imported, in the interface language. */
export function ExampleTable() {
  const { colors } = useAppTheme();
  const { getText, formatDate } = useTranslator();
  return (
    <View style={styles.table}>
      <RowGroup>
        <TableRow
          name={getText('fileImport.example.nameHeader')}
          date={getText('fileImport.example.dateHeader')}
          variant="smallStrong"
          color={colors.accent}
        />
        <TableRow
          name={getText('fileImport.example.mother')}
          date={formatDate('1965-04-15', 'dayWithYear')}
        />
        <TableRow
          name={getText('fileImport.example.grandfather')}
          date={formatDate('2000-08-25', 'day')}
        />
      </RowGroup>
    </View>
  );
}

function TableRow({ name, date, variant = 'small', color }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant={variant} color={color} style={styles.name}>
        {name}
      </AppText>
      <AppText variant={variant} color={color} style={styles.date}>
        {date}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { width: '100%', maxWidth: 320 },
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  name: { flex: 4 },
  date: { flex: 5 },
});
