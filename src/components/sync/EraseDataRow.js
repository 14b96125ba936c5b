import { StyleSheet, View } from 'react-native';

import { useEraseDialog } from '../../hooks/useEraseDialog';
import { useTranslator } from '../../hooks/useStores';
import { Dialog } from '../common/Dialog';
import { FieldError } from '../common/FieldError';
import { ListRow } from '../common/ListRow';
import { OptionRow } from '../common/OptionRow';

const SCOPES = ['device', 'iCloud'];

/** Both confirmations share one `Dialog`: iOS cannot present a modal while another one closes. */
export function EraseDataRow() {
  const { getText } = useTranslator();
  const dialog = useEraseDialog();
  const { isFinalStep, scope, isErasing, errorMessage } = dialog;

  const texts = isFinalStep
    ? {
        title: getText('erase.finalTitle'),
        body: getText(`erase.finalBody.${scope}`),
        confirmLabel: getText(isErasing ? 'erase.erasing' : 'erase.confirm'),
      }
    : {
        title: getText('erase.firstTitle'),
        body: getText('erase.firstBody'),
        confirmLabel: getText('erase.continue'),
      };

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="danger"
        label={getText('erase.title')}
        onPress={dialog.openDialog}
      />
      <Dialog
        {...texts}
        isVisible={dialog.isVisible}
        icon={isFinalStep ? 'warning-outline' : 'trash-outline'}
        isBusy={isErasing}
        onConfirm={dialog.confirmStep}
        onCancel={dialog.cancelDialog}
      >
        {dialog.hasScopeChoice && !isFinalStep && (
          <View role="radiogroup" style={styles.fullWidth}>
            {SCOPES.map((option) => (
              <OptionRow
                key={option}
                label={getText(`erase.scope.${option}`)}
                caption={getText(`erase.scopeCaption.${option}`)}
                isSelected={option === scope}
                onPress={() => dialog.selectScope(option)}
              />
            ))}
          </View>
        )}
        {errorMessage !== null && (
          <View style={styles.fullWidth}>
            <FieldError message={errorMessage} />
          </View>
        )}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { alignSelf: 'stretch' },
});
