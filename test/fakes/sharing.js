export function createFakeSharing() {
  return {};
}
