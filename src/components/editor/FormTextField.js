import { useTranslator } from '../../hooks/useStores';
import { TextField } from '../common/TextField';
import { ValidationError } from './ValidationError';

/** `field` is `title` or `note`. */
export function FormTextField({ field, texts, onChange, invalidFields, ...props }) {
  const { getText } = useTranslator();
  return (
    <>
      <TextField
        label={getText(`editor.${field}`)}
        placeholder={getText(`editor.${field}Placeholder`)}
        value={texts[field]}
        onChangeText={(text) => onChange({ ...texts, [field]: text })}
        isInvalid={invalidFields.includes(field)}
        {...props}
      />
      <ValidationError field={field} invalidFields={invalidFields} />
    </>
  );
}
