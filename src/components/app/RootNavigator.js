import { LocaleProvider, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useRuntime } from '../../hooks/useRuntime';
import { TRANSITION_MS } from '../../theme/layout';
import { openEvent } from '../events/openEvent';
import { LinkHistoryLayout } from './LinkHistoryLayout';

const ROUTES_FROM_BOTTOM = ['event/new', 'event/[id]/edit', 'event/[id]/share'];

/** Mounts once the data is loaded. The services start here, after the first screen has rendered. */
export function RootNavigator() {
  const { services, startServices } = useRuntime();
  const { notifier, system } = services;
  const { colors, isRightToLeft } = useAppTheme();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    system.hideSplashScreen();
  }, [system]);

  useEffect(() => startServices(), [startServices]);
  useEffect(() => notifier.addResponseListener(openEvent), [notifier]);

  return (
    <LocaleProvider direction={isRightToLeft ? 'rtl' : 'ltr'}>
      <Stack
        layout={(props) => <LinkHistoryLayout {...props} />}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen name="(tabs)" />
        {ROUTES_FROM_BOTTOM.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            options={{
              animation: isMotionReduced ? 'none' : 'slide_from_bottom',
              animationDuration: TRANSITION_MS,
              fullScreenGestureEnabled: false,
            }}
          />
        ))}
      </Stack>
    </LocaleProvider>
  );
}
