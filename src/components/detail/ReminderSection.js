import { router } from 'expo-router';

import { findNextAlert } from '../../domain/events/alerts';
import { getActiveReminders } from '../../domain/events/reminders';
import { useDeviceStore, useSettingStore, useTranslator } from '../../hooks/useStores';
import { formatInstant, formatReminder } from '../../i18n/eventText';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function ReminderSection({ record }) {
  const { getText } = useTranslator();
  const reminders = getActiveReminders(record);

  return (
    <Section title={getText('detail.reminders')}>
      <RowGroup>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} event={record.event} reminder={reminder} />
        ))}
        {reminders.length === 0 && (
          <ListRow
            icon="notifications-off-outline"
            label={getText('detail.noReminders')}
            value={getText('common.add')}
            onPress={() => router.navigate(`/event/${record.event.id}/edit`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function ReminderRow({ event, reminder }) {
  const translator = useTranslator();
  const { now, today } = useDeviceStore();
  const defaultTime = useSettingStore((state) => state.defaultReminderTime);
  const alert = findNextAlert({ event, reminder }, defaultTime, now);

  return (
    <ListRow
      icon="notifications-outline"
      label={formatReminder(translator, reminder)}
      caption={
        alert === null
          ? translator.getText('detail.reminderPassed')
          : formatInstant(translator, alert.fireAt, today)
      }
    />
  );
}
