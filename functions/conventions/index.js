export function createConventionFunctions() {
  return {};
}
