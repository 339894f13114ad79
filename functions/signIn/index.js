export function createSignInFunctions() {
  return {};
}
