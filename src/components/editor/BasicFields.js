import { CATEGORIES } from '../../domain/categories';
import { setFormCategory } from '../../domain/eventForm';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { ChipGroup } from '../common/Chip';
import { TextField } from '../common/TextField';
import { CategoryChip } from '../events/CategoryChip';
import { ValidationError } from './ValidationError';

function FormTextField({ field, form, onChange, invalidFields, ...props }) {
  const { getText } = useTranslator();
  return (
    <>
      <TextField
        label={getText(`editor.${field}`)}
        placeholder={getText(`editor.${field}Placeholder`)}
        value={form[field]}
        onChangeText={(text) => onChange({ ...form, [field]: text })}
        isInvalid={invalidFields.includes(field)}
        {...props}
      />
      <ValidationError field={field} invalidFields={invalidFields} />
    </>
  );
}

export function TitleField(props) {
  return (
    <FormTextField
      field="title"
      autoFocus={props.form.title === ''}
      returnKeyType="done"
      {...props}
    />
  );
}

export function NoteField(props) {
  return <FormTextField field="note" multiline {...props} />;
}

export function CategoryField({ form, onChange }) {
  const today = useDeviceStore((state) => state.today);
  return (
    <ChipGroup>
      {CATEGORIES.map((category) => (
        <CategoryChip
          key={category}
          category={category}
          isSelected={category === form.category}
          onPress={() => onChange(setFormCategory(form, category, today))}
        />
      ))}
    </ChipGroup>
  );
}
