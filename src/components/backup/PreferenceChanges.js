import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../hooks/useStores';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

/** `preferences` holds only the values that the restore changes. */
export function PreferenceChanges({ backup, preferences }) {
  const { getText, formatTime } = useTranslator();
  if (Object.keys(preferences).length === 0) return null;

  const { language, theme, defaultReminderTime, widgetEventId } = preferences;
  const isPinned = ({ event }) => event.id === backup.preferences.widgetEventId;
  return (
    <View style={styles.section}>
      <Section title={getText('restore.sections.preferences')}>
        <RowGroup>
          {language !== undefined && (
            <ListRow
              icon="language-outline"
              label={getText('settings.language')}
              value={getText(`settings.languages.${language}`)}
            />
          )}
          {theme !== undefined && (
            <ListRow
              icon="moon-outline"
              label={getText('settings.theme')}
              value={getText(`settings.themes.${theme}`)}
            />
          )}
          {defaultReminderTime !== undefined && (
            <ListRow
              icon="alarm-outline"
              label={getText('settings.defaultReminderTime')}
              value={formatTime(defaultReminderTime)}
            />
          )}
          {widgetEventId !== undefined && (
            <ListRow
              icon="grid-outline"
              label={getText('widget.event')}
              value={backup.records.find(isPinned).event.title}
            />
          )}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 10 },
});
