import { View } from 'react-native';
import { create } from 'zustand';

import { App } from '../../src/App';
import { createRuntime } from '../../src/services/runtime';
import {
  simulateFontScale,
  simulateLayoutDirection,
  simulateNativeComponents,
  simulateSafeArea,
  suppressClickAfterDrag,
} from './browserWorkarounds';
import { createPanelConfig, createPreviewServices } from './createPreviewServices';

/** Returns the root component. A simulated reload mounts a new runtime on the same services. */
export function createPreviewApp() {
  const config = window.previewConfig ?? createPanelConfig();
  const services = createPreviewServices(config);
  window.previewServices = services;

  simulateNativeComponents();
  suppressClickAfterDrag();
  if ((config.fontScale ?? 1) !== 1) simulateFontScale(config.fontScale);
  if (config.safeArea) simulateSafeArea(config.safeArea);

  function createLaunchState() {
    const direction = services.locale.getLayoutDirection();
    simulateLayoutDirection(direction);
    return {
      runtime: createRuntime(services),
      direction,
      launchIndex: services.system.reloadCount,
    };
  }

  const useLaunchState = create(createLaunchState);
  services.system.addReloadListener(() => useLaunchState.setState(createLaunchState()));

  return function PreviewApp() {
    const { runtime, direction, launchIndex } = useLaunchState();
    return (
      <View key={launchIndex} dir={direction} style={{ flex: 1 }}>
        <App runtime={runtime} />
      </View>
    );
  };
}
