export function createImportFunctions() {
  return {};
}
