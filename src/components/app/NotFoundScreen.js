import { router } from 'expo-router';

import { useTranslator } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { Screen } from '../common/Screen';

export function NotFoundScreen({ title, body }) {
  const { getText } = useTranslator();
  return (
    <Screen>
      <MessageState icon="search-outline" title={title} body={body}>
        <Button label={getText('notFound.action')} onPress={() => router.dismissTo('/')} />
      </MessageState>
    </Screen>
  );
}
