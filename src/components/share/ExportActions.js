export function ExportActions() {
  return null;
}
