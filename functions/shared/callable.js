import { onCall } from 'firebase-functions/https';
import get from 'lodash/get.js';
import truncate from 'lodash/truncate.js';
import { createRefusal } from './refusal.js';

/** Returns `data` as parsed by `schema`, or throws a refusal that names the first invalid field. */
export function parseData(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  const isRootIssue = path.length === 0;
  const subject = isRootIssue ? 'data must be an object' : `${path.join('.')} ${message}`;
  const received = JSON.stringify(isRootIssue ? data : get(data, path)) ?? 'undefined';
  throw createRefusal(
    'invalid-argument',
    'invalid-field',
    `${subject}, received ${truncate(received, { length: 60 })}`,
    { field: path[0] ?? 'data' },
  );
}

/**
 * Defines a callable for signed-in users. It validates the request against `schema` and returns
 * `handler(dependencies, userId, data)`. `options` are Cloud Functions runtime options.
 */
export function defineCallable(dependencies, schema, handler, options = {}) {
  return onCall(options, async (request) => {
    if (!request.auth) {
      throw createRefusal('unauthenticated', 'signed-out', 'request has no valid ID token');
    }
    return handler(dependencies, request.auth.uid, parseData(schema, request.data ?? {}));
  });
}
