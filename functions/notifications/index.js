export function createNotificationFunctions() {
  return {};
}
