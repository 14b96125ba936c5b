import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslator } from '../../hooks/useStores';
import { RADII } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { PairRow } from './PairRow';

/** Confirms a destructive action. `children` appear between the body and the buttons. */
export function Dialog({
  isVisible,
  icon,
  title,
  body,
  confirmLabel,
  cancelLabel,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { colors, isLargeText } = useAppTheme();
  const { getText } = useTranslator();

  return (
    <Overlay isVisible={isVisible} onClose={onCancel} style={styles.overlay}>
      <View
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {!isLargeText && <IconCircle icon={icon} size={56} tone="danger" />}
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color={colors.secondaryText} align="center" style={styles.body}>
            {body}
          </AppText>
          {children}
          <View style={styles.actions}>
            <PairRow>
              <Button
                variant="secondary"
                label={cancelLabel ?? getText('common.cancel')}
                disabled={isBusy}
                onPress={onCancel}
              />
              <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
            </PairRow>
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: 20 },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '88%',
    overflow: 'hidden',
    borderRadius: RADII.hero,
    borderWidth: 1,
  },
  content: { alignItems: 'center', gap: 12, padding: 20, paddingTop: 24 },
  actions: { alignSelf: 'stretch', marginTop: 8 },
  body: { alignSelf: 'stretch' },
});
