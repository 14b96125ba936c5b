import backup from './backup.json';
import calendar from './calendar.json';
import contacts from './contacts.json';
import core from './core.json';
import events from './events.json';
import fileImport from './fileImport.json';
import giftIdeas from './giftIdeas.json';
import lists from './lists.json';
import settings from './settings.json';
import share from './share.json';
import sync from './sync.json';
import widgets from './widgets.json';

export default {
  ...backup,
  ...calendar,
  ...contacts,
  ...core,
  ...events,
  ...fileImport,
  ...giftIdeas,
  ...lists,
  ...settings,
  ...share,
  ...sync,
  ...widgets,
};
