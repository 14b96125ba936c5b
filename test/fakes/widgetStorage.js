export function createFakeWidgetStorage() {
  return {};
}
