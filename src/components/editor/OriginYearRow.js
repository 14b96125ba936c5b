import { StyleSheet, View } from 'react-native';

import { splitDate } from '../../domain/dates/calendarDate';
import { getCurrentOccurrence } from '../../domain/dates/occurrences';
import { findInvalidFormFields, toEventInput } from '../../domain/editor/eventForm';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { formatAge } from '../../i18n/eventText';
import { ListRow } from '../common/ListRow';
import { NumberField } from '../common/NumberField';
import { ValidationError } from './ValidationError';

const AGE_FIELDS = ['date', 'originYear', 'intervalN'];

function formatNextAge(translator, form, { now, today }) {
  if (findInvalidFormFields(form).some((field) => AGE_FIELDS.includes(field))) return null;
  return formatAge(translator, getCurrentOccurrence(toEventInput(form), now), today);
}

export function OriginYearRow({ form, onChange, invalidFields }) {
  const translator = useTranslator();
  const { isLargeText } = useAppTheme();
  const { now, today } = useDeviceStore();
  const label = translator.getText(`editor.originYear.${form.category}`);

  const field = (
    <NumberField
      label={label}
      placeholder={translator.getText('editor.optional')}
      value={form.originYearText}
      onChangeText={(originYearText) => onChange({ ...form, originYearText })}
      isInvalid={invalidFields.includes('originYear')}
    />
  );

  return (
    <>
      <ListRow
        icon="balloon-outline"
        label={label}
        caption={formatNextAge(translator, form, { now, today })}
        accessory={isLargeText ? undefined : field}
      />
      {isLargeText && <View style={styles.stackedField}>{field}</View>}
      <ValidationError
        field="originYear"
        invalidFields={invalidFields}
        values={{ eventYear: splitDate(form.date ?? today).year }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stackedField: { paddingBottom: 12 },
});
