import { useEffect } from 'react';

import { useServices } from '../../hooks/useRuntime';
import { useTranslator } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { Screen } from '../common/Screen';

/** Replaces the whole app. `kind` is `loadFailed` or `unexpectedError`. */
export function FailureScreen({ kind, onRetry }) {
  const { system } = useServices();
  const { getText } = useTranslator();

  useEffect(() => {
    system.hideSplashScreen();
  }, [system]);

  return (
    <Screen>
      <MessageState
        icon="warning-outline"
        tone="danger"
        title={getText(`${kind}.title`)}
        body={getText(`${kind}.body`)}
      >
        <Button icon="refresh" label={getText('common.retry')} onPress={onRetry} />
      </MessageState>
    </Screen>
  );
}
