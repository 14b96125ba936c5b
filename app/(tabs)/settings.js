import { ScrollView, StyleSheet } from 'react-native';

import { RowGroup } from '../../src/components/common/Card';
import { Screen } from '../../src/components/common/Screen';
import { Section } from '../../src/components/common/Section';
import { TabHeader } from '../../src/components/common/TabHeader';
import { LanguageRow } from '../../src/components/settings/LanguageRow';
import { LinkRow } from '../../src/components/settings/LinkRow';
import { NotificationRow } from '../../src/components/settings/NotificationRow';
import { ReminderTimeRow } from '../../src/components/settings/ReminderTimeRow';
import { ThemeRow } from '../../src/components/settings/ThemeRow';
import { EraseDataRow } from '../../src/components/sync/EraseDataRow';
import { SyncRow } from '../../src/components/sync/SyncRow';
import { WidgetEventRow } from '../../src/components/widgets/WidgetEventRow';
import { useServices } from '../../src/hooks/useRuntime';
import { useTranslator } from '../../src/hooks/useStores';
import { GUTTER } from '../../src/theme/layout';

export default function SettingsScreen() {
  const { widgetStorage } = useServices();
  const { getText } = useTranslator();

  return (
    <Screen>
      <TabHeader title={getText('tabs.settings')} />
      {/* Touches in a row's sheet also pass through this scroll view. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Section title={getText('settings.appearance')}>
          <RowGroup>
            <LanguageRow />
            <ThemeRow />
          </RowGroup>
        </Section>
        <Section title={getText('settings.reminders')}>
          <RowGroup>
            <ReminderTimeRow />
            <NotificationRow />
            {widgetStorage.isSupported && <WidgetEventRow />}
          </RowGroup>
        </Section>
        <Section title={getText('settings.data')}>
          <RowGroup>
            <SyncRow />
            <LinkRow
              icon="people-outline"
              label={getText('common.importBirthdays')}
              href="/import/contacts"
            />
            <LinkRow
              icon="document-text-outline"
              label={getText('settings.importFile')}
              href="/import/file"
            />
            <LinkRow
              icon="download-outline"
              label={getText('settings.backup')}
              href="/settings/backup"
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <LinkRow
            icon="shield-checkmark-outline"
            label={getText('about.title')}
            href="/settings/about"
          />
        </RowGroup>
        <RowGroup>
          <EraseDataRow />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 24 },
});
