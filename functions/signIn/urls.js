export function buildUrl(baseUrl, params) {
  return `${baseUrl}?${new URLSearchParams(params)}`;
}
