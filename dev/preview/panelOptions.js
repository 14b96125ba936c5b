const STORAGE_KEY = 'previewPanel';
const PERMISSIONS = ['granted', 'denied', 'undetermined'];

/** The first of each control's `values` is its default. */
export const PANEL_CONTROLS = {
  data: { label: 'Data', values: ['sample', 'empty', '5,000 events'] },
  notifications: { label: 'Notifications', values: PERMISSIONS },
  contacts: { label: 'Contacts', values: [...PERMISSIONS, 'limited'] },
  calendar: { label: 'Calendar', values: PERMISSIONS },
  iCloud: { label: 'iCloud', values: ['available', 'slow', 'offline', 'full', 'unavailable'] },
  fontScale: { label: 'Text size', values: ['1', '1.3', '2'] },
};

export function readPanelOptions() {
  const defaults = Object.entries(PANEL_CONTROLS).map(([name, { values }]) => [name, values[0]]);
  return { ...Object.fromEntries(defaults), ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
}

export function writePanelOptions(options) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(options));
}
