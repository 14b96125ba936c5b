import { router } from 'expo-router';
import { usePreventRemoveContext } from 'expo-router/react-navigation';

import { useTranslator } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { Screen } from '../common/Screen';

export function NotFoundScreen({ title, body }) {
  const { getText } = useTranslator();
  const { preventedRoutes } = usePreventRemoveContext();
  const coversUnsavedInput = Object.values(preventedRoutes).some((route) => route.preventRemove);

  return (
    <Screen>
      <MessageState icon="search-outline" title={title} body={body}>
        {coversUnsavedInput ? (
          <Button label={getText('common.back')} onPress={() => router.back()} />
        ) : (
          <Button label={getText('notFound.action')} onPress={() => router.dismissTo('/')} />
        )}
      </MessageState>
    </Screen>
  );
}
