import { useState } from 'react';

import { useTranslator } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

/**
 * Edits a copy of the object `initialParts` with the component `Wheels`, which receives `parts`
 * and `onChange(changedParts)`. Done passes the copy to `onConfirm` and then calls `onClose`;
 * it is disabled unless `isValid(parts)`.
 */
export function PickerSheet({ isVisible, title, ...props }) {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={props.onClose}>
      <PickerContent {...props} />
    </Sheet>
  );
}

function PickerContent({ Wheels, initialParts, isValid = () => true, onConfirm, onClose }) {
  const { getText } = useTranslator();
  const [parts, setParts] = useState(initialParts);

  function confirmParts() {
    onConfirm(parts);
    onClose();
  }

  return (
    <>
      <Wheels
        parts={parts}
        onChange={(changedParts) => setParts((previous) => ({ ...previous, ...changedParts }))}
      />
      <Button label={getText('common.done')} disabled={!isValid(parts)} onPress={confirmParts} />
    </>
  );
}
