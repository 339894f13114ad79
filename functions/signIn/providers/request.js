const PROVIDER_TIMEOUT_MS = 10_000;

/** An identity provider was unreachable, refused a request or returned an invalid token. */
export class ProviderError extends Error {
  constructor(message, { status = null, cause } = {}) {
    super(message, { cause });
    this.name = 'ProviderError';
    this.status = status;
  }
}

/** Posts `body` and returns the response's JSON, or null for an empty response. */
async function postRequest(url, body, headers) {
  // The query string is omitted from messages, because it can hold an API key.
  const [endpoint] = url.split('?');
  try {
    const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    const text = await response.text();
    if (response.ok) return text ? JSON.parse(text) : null;
    throw new ProviderError(`POST ${endpoint} returned ${response.status}: ${text.slice(0, 200)}`, {
      status: response.status,
    });
  } catch (error) {
    if (error instanceof ProviderError) throw error;
    throw new ProviderError(`POST ${endpoint} failed: ${error.message}`, { cause: error });
  }
}

export function postForm(url, fields) {
  return postRequest(url, new URLSearchParams(fields));
}

export function postJson(url, fields) {
  return postRequest(url, JSON.stringify(fields), { 'Content-Type': 'application/json' });
}
