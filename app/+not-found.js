import { NotFoundScreen } from '../src/components/app/NotFoundScreen';
import { useTranslator } from '../src/hooks/useStores';

export default function UnknownLinkScreen() {
  const { getText } = useTranslator();
  return (
    <NotFoundScreen title={getText('notFound.linkTitle')} body={getText('notFound.linkBody')} />
  );
}
