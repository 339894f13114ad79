export function createGameFunctions() {
  return {};
}
