import * as limits from '../../domain/limits';
import { useTranslator } from '../../hooks/useStores';
import { FieldError } from '../common/FieldError';

const FIELD_LIMITS = {
  title: limits.MAX_TITLE_LENGTH,
  originYear: limits.MIN_YEAR,
  intervalN: limits.MAX_INTERVAL,
  reminderDays: limits.MAX_REMINDER_DAYS,
  note: limits.MAX_NOTE_LENGTH,
};

/** Says what to enter in `field`, if it is one of `invalidFields`. */
export function ValidationError({ field, invalidFields, values }) {
  const { getText } = useTranslator();
  if (!invalidFields.includes(field)) return null;
  return (
    <FieldError
      message={getText(`validation.${field}`, { limit: FIELD_LIMITS[field], ...values })}
    />
  );
}
