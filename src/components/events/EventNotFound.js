import { useTranslator } from '../../hooks/useStores';
import { NotFoundScreen } from '../app/NotFoundScreen';

export function EventNotFound() {
  const { getText } = useTranslator();
  return (
    <NotFoundScreen title={getText('notFound.eventTitle')} body={getText('notFound.eventBody')} />
  );
}
