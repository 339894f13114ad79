export function createPostFunctions() {
  return {};
}
