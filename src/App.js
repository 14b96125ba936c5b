import { ExpoRoot } from 'expo-router';

import { RuntimeContext } from './hooks/useRuntime';

const routeContext = require.context('../app');

export function App({ runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeContext>
  );
}
