import { router } from 'expo-router';
import { useMemo } from 'react';
import { ActivityIndicator } from 'react-native';

import { isEmptyPreview } from '../../domain/import/candidates';
import { createContactPreview } from '../../domain/import/contactPreview';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useContacts } from '../../hooks/useContacts';
import { useDeviceStore, useTranslator } from '../../hooks/useStores';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { ImportPreview } from './ImportPreview';

export function ContactImport() {
  const { status, contacts, reloadContacts, requestAccess, extendAccess, openSettings } =
    useContacts();
  const { getText } = useTranslator();
  const today = useDeviceStore((state) => state.today);
  const preview = useMemo(() => createContactPreview(contacts, today), [contacts, today]);

  if (status === 'loading') return <LoadingState />;
  if (isEmptyPreview(preview)) {
    const stateProps = {
      undetermined: { name: 'intro', icon: 'people-outline', onAction: requestAccess },
      denied: { name: 'denied', icon: 'lock-closed-outline', onAction: openSettings },
      failed: { name: 'failed', icon: 'warning-outline', tone: 'danger', onAction: reloadContacts },
      limited: { name: 'noneShared', icon: 'gift-outline', onAction: extendAccess },
      granted: { name: 'none', icon: 'gift-outline', onAction: () => router.replace('/event/new') },
    }[status];
    return <NoContactsState {...stateProps} />;
  }

  const limitedAccessBanner = status === 'limited' && (
    <Banner
      icon="people-outline"
      tone="accent"
      title={getText('contactImport.limited.title')}
      body={getText('contactImport.limited.body')}
      actionLabel={getText('contactImport.noneShared.action')}
      onAction={extendAccess}
    />
  );
  return <ImportPreview source="contactImport" preview={preview} header={limitedAccessBanner} />;
}

function LoadingState() {
  const { colors } = useAppTheme();
  const { getText } = useTranslator();
  return (
    <MessageState
      illustration={<ActivityIndicator aria-hidden size="large" color={colors.accent} />}
      title={getText('contactImport.loading.title')}
      body={getText('contactImport.loading.body')}
    />
  );
}

function NoContactsState({ name, icon, tone, onAction }) {
  const { getText } = useTranslator();
  return (
    <MessageState
      icon={icon}
      tone={tone}
      title={getText(`contactImport.${name}.title`)}
      body={getText(`contactImport.${name}.body`)}
    >
      <Button label={getText(`contactImport.${name}.action`)} onPress={onAction} />
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={getText('fileImport.title')}
        onPress={() => router.replace('/import/file')}
      />
    </MessageState>
  );
}
