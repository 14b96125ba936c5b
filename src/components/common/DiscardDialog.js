import { useTranslator } from '../../hooks/useStores';
import { Dialog } from './Dialog';

/** Takes the props that `useDiscardGuard` returns. */
export function DiscardDialog(props) {
  const { getText } = useTranslator();
  return (
    <Dialog
      icon="create-outline"
      title={getText('discard.title')}
      body={getText('discard.body')}
      confirmLabel={getText('discard.confirm')}
      cancelLabel={getText('discard.cancel')}
      {...props}
    />
  );
}
