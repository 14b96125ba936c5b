import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../hooks/useStores';
import { SIZES } from '../../theme/layout';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Footer } from '../common/Footer';
import { IconButton } from '../common/IconButton';

export function DetailActionBar({ event, onDelete }) {
  const { getText } = useTranslator();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <Footer style={styles.bar}>
      <IconButton
        variant="danger"
        icon="trash-outline"
        size={SIZES.control}
        label={getText('detail.deleteEvent')}
        onPress={() => setIsConfirming(true)}
      />
      <Button
        icon="pencil"
        label={getText('common.edit')}
        onPress={() => router.navigate(`/event/${event.id}/edit`)}
        style={styles.editButton}
      />
      <Dialog
        isVisible={isConfirming}
        icon="trash-outline"
        title={getText('detail.deleteTitle')}
        body={getText('detail.deleteBody', { title: event.title })}
        confirmLabel={getText('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  editButton: { flex: 1 },
});
