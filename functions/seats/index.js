export function createSeatFunctions() {
  return {};
}
