export function WidgetEventRow() {
  return null;
}
