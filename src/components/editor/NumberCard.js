import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NumberField } from '../common/NumberField';
import { ValidationError } from './ValidationError';

/** A labelled number field with its error, above `children`. An empty one takes the focus. */
export function NumberCard({ field, invalidFields, children, ...fieldProps }) {
  return (
    <Card style={styles.card}>
      <View style={styles.fieldLine}>
        <AppText>{fieldProps.label}</AppText>
        <NumberField
          autoFocus={fieldProps.value === ''}
          isInvalid={invalidFields.includes(field)}
          {...fieldProps}
        />
      </View>
      <ValidationError field={field} invalidFields={invalidFields} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  fieldLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
