import { randomUUID } from 'expo-crypto';

import { backgroundTask } from './backgroundTask';
import { contacts } from './contacts';
import { deviceCalendar } from './deviceCalendar';
import { files } from './files';
import { haptics } from './haptics';
import { locale } from './locale';
import { notifier } from './notifier';
import { sharing } from './sharing';
import { storage } from './storage';
import { syncStore } from './syncStore';
import { system } from './system';
import { toast } from './toast';
import { widgetStorage } from './widgetStorage';

export const deviceServices = {
  backgroundTask,
  clock: { getNow: () => Date.now() },
  contacts,
  deviceCalendar,
  files,
  haptics,
  idGenerator: { createId: randomUUID },
  locale,
  logger: { logError: (error) => console.error(error) },
  notifier,
  sharing,
  storage,
  syncStore,
  system,
  toast,
  widgetStorage,
};
