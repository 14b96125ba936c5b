import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettingStore, useSyncStatusStore, useTranslator } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { SwitchRow } from '../common/SwitchRow';

const STATUS_APPEARANCES = {
  off: { icon: 'cloud-outline' },
  // An Android user cannot sign in to iCloud.
  unavailable: { icon: 'cloud-offline-outline', hasHint: Platform.OS !== 'android' },
  disconnected: { icon: 'cloud-offline-outline', tone: 'accent', hasHint: true },
  syncing: { icon: 'sync-outline' },
  upToDate: { icon: 'cloud-done-outline' },
  incomplete: { icon: 'alert-circle-outline', tone: 'accent', hasHint: true },
  offline: { icon: 'cloud-offline-outline', hasHint: true },
  full: { icon: 'alert-circle-outline', tone: 'accent', hasHint: true },
  failed: { icon: 'alert-circle-outline', tone: 'accent', hasHint: true },
};

export function SyncRow() {
  const { sync } = useRuntime();
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  const showErrorToast = useErrorToast();
  const isEnabled = useSettingStore((state) => state.syncEnabled);
  const status = useSyncStatusStore((state) => state.status);
  // Without it, the native switch would jump back until the setting is stored.
  const [pendingValue, setPendingValue] = useState(null);
  const { icon, tone, hasHint } = STATUS_APPEARANCES[status];

  async function handleChange(isOn) {
    setPendingValue(isOn);
    await (isOn ? sync.enableSync() : sync.disableSync()).catch(showErrorToast);
    setPendingValue(null);
  }

  return (
    <>
      <SwitchRow
        icon={icon}
        tone={tone}
        label={getText('sync.title')}
        caption={getText(`sync.status.${status}`)}
        isOn={pendingValue ?? isEnabled}
        disabled={status === 'unavailable'}
        onChange={handleChange}
      />
      {hasHint && (
        <AppText variant="caption" color={colors.secondaryText} style={styles.hint}>
          {getText(`sync.hint.${status}`)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginStart: 48, marginBottom: 12 },
});
