export function createWidgetService() {
  return { startService: () => () => {}, async updateWidgets() {} };
}
