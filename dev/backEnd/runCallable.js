import { HttpsError } from 'firebase-functions/https';

/**
 * Runs `callable` in this process as `userId`, or signed out for null. Returns the
 * `{ status, json }` of the callable protocol's response.
 */
export async function runCallable(callable, userId, data) {
  try {
    const result = await callable.run({ auth: userId ? { uid: userId } : undefined, data });
    return { status: 200, json: { result: result ?? null } };
  } catch (error) {
    if (!(error instanceof HttpsError)) console.error('callable failed:', error);
    const httpsError = error instanceof HttpsError ? error : new HttpsError('internal', 'INTERNAL');
    return { status: httpsError.httpErrorCode.status, json: { error: httpsError.toJSON() } };
  }
}
