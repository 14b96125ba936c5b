import {
  getFocusedRouteNameFromRoute,
  usePreventRemoveContext,
} from 'expo-router/react-navigation';
import { useEffect } from 'react';

/** The router sets `path` only on a route that a link opened. */
function isLinkedEvent({ name, path }) {
  return name === 'event/[id]/index' && path !== undefined;
}

function isUpcomingTab(route) {
  return route.name === '(tabs)' && (getFocusedRouteNameFromRoute(route) ?? 'index') === 'index';
}

/**
 * The root stack's layout. When a widget's link opens an event, it replaces the screens under that
 * event with Upcoming, as on a cold start. It keeps them all if one holds user input.
 */
export function LinkHistoryLayout({ state, navigation, children }) {
  const { preventedRoutes } = usePreventRemoveContext();
  const topRoute = state.routes.at(-1);
  const previousRoutes = state.routes.slice(0, -1);
  const hasUserInput = previousRoutes.some(
    ({ key, name }) => preventedRoutes[key]?.preventRemove || name.startsWith('import/'),
  );
  const needsReset =
    isLinkedEvent(topRoute) && !hasUserInput && !previousRoutes.every(isUpcomingTab);

  useEffect(() => {
    if (!needsReset) return;
    // The new key remounts the tabs, which also closes a sheet that one of them has open.
    const tabRoute = { name: '(tabs)', key: `(tabs)-${topRoute.key}` };
    // The state must be complete: the previous tabs overwrite a partial one when they unmount.
    navigation.reset({ ...state, index: 1, routes: [tabRoute, topRoute] });
  }, [needsReset, navigation, state, topRoute]);

  return children;
}
