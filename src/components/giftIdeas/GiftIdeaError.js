import { View } from 'react-native';

import { useTranslator } from '../../hooks/useStores';
import { formatError } from '../../i18n/errorText';
import { FieldError } from '../common/FieldError';

/** Names the exceeded limit, or reports a failed save. It renders nothing if `error` is null. */
export function GiftIdeaError({ error, style }) {
  const translator = useTranslator();
  if (error === null) return null;
  return (
    <View style={style}>
      <FieldError message={formatError(translator, error, 'editor.saveFailed')} />
    </View>
  );
}
