export function createTableFunctions() {
  return {};
}
