import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../src/components/common/Button';
import { FieldError } from '../../../src/components/common/FieldError';
import { Footer } from '../../../src/components/common/Footer';
import { Screen } from '../../../src/components/common/Screen';
import { StackHeader } from '../../../src/components/common/StackHeader';
import { EventNotFound } from '../../../src/components/events/EventNotFound';
import { ShareCardPreview } from '../../../src/components/shareCard/ShareCardPreview';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { useLiveRecord } from '../../../src/hooks/useLiveRecord';
import { useServices } from '../../../src/hooks/useRuntime';
import { useTranslator } from '../../../src/hooks/useStores';
import { GUTTER } from '../../../src/theme/layout';

export default function ShareCardScreen() {
  const { id } = useLocalSearchParams();
  const { sharing } = useServices();
  const { getText } = useTranslator();
  const record = useLiveRecord(id);
  const cardRef = useRef(null);
  const shareAction = useAsyncAction(() => sharing.shareViewAsImage(cardRef.current));
  if (record === null) return <EventNotFound />;

  return (
    <Screen>
      <StackHeader title={getText('shareCard.title')} closeLabel={getText('common.close')} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ShareCardPreview cardRef={cardRef} event={record.event} />
      </ScrollView>
      <Footer>
        {shareAction.error && <FieldError message={getText('shareCard.failed')} />}
        <Button
          icon="share-outline"
          label={getText('shareCard.share')}
          isBusy={shareAction.isPending}
          onPress={shareAction.runAction}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
});
