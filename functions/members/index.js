export function createMemberFunctions() {
  return {};
}
