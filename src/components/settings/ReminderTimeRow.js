import { useState } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { useTranslator } from '../../hooks/useStores';
import { ListRow } from '../common/ListRow';
import { TimeSheet } from '../pickers/TimeSheet';

export function ReminderTimeRow() {
  const { getText, formatTime } = useTranslator();
  const [time, saveTime] = useSetting('defaultReminderTime');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = getText('settings.defaultReminderTime');

  return (
    <>
      <ListRow
        icon="alarm-outline"
        label={label}
        value={formatTime(time)}
        onPress={() => setIsSheetVisible(true)}
      />
      <TimeSheet
        isVisible={isSheetVisible}
        title={label}
        initialTime={time}
        onConfirm={saveTime}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
