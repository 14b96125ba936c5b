export function WidgetPinSection() {
  return null;
}
