import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment.js';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };
// No listener has this id, so a request to remove it has no effect.
const UNUSED_TARGET_ID = 999_998;
// The rules have no match for this collection, so the server refuses a listener on it.
const CLOSED_COLLECTION = 'closed';

/** Returns the names by which a scene can select a listener's target. */
function listTargetNames({ query, documents }) {
  if (!query) return [documents.documents[0].split('/').at(-2)];
  const { from, orderBy } = query.structuredQuery;
  const { collectionId } = from[0];
  return [collectionId, `${collectionId} by ${orderBy?.[0].field.fieldPath}`];
}

function rewriteListenMessage(message, { loading, failing }) {
  if (!message.addTarget) return message;
  const { database, addTarget } = message;
  const targetNames = listTargetNames(addTarget);
  const isTargetName = (name) => targetNames.includes(name);
  if (loading.some(isTargetName)) return { database, removeTarget: UNUSED_TARGET_ID };
  if (!failing.some(isTargetName)) return message;
  const documents = { documents: [`${database}/documents/${CLOSED_COLLECTION}/document`] };
  return { database, addTarget: { targetId: addTarget.targetId, documents } };
}

// Firestore's WebChannel sends each message as JSON in a form field named "req<N>___data__".
function handleListenRequest(route, faults) {
  const fields = new URLSearchParams(route.request().postData() ?? '');
  if (fields.size === 0) return route.continue();
  for (const [name, value] of [...fields].filter(([name]) => name.endsWith('___data__'))) {
    fields.set(name, JSON.stringify(rewriteListenMessage(JSON.parse(value), faults)));
  }
  return route.continue({ postData: fields.toString() });
}

async function handleCallableRequest(route, { loading, failing, results, refusals }, callFunction) {
  const request = route.request();
  const name = getCallableName(request);
  function sendJson(status, json) {
    return route.fulfill({ status, json, headers: CORS_HEADERS });
  }
  if (loading.includes(name)) return;
  if (failing.includes(name)) {
    await sendJson(500, { error: { status: 'INTERNAL', message: 'INTERNAL' } });
  } else if (name in refusals) {
    const details = refusals[name];
    await sendJson(400, { error: { status: 'FAILED_PRECONDITION', message: name, details } });
  } else if (name in results) {
    await sendJson(200, { result: results[name] });
  } else if (request.method() === 'POST' && request.headers().authorization) {
    const { status, json } = await callFunction(name, request.postDataJSON().data);
    await sendJson(status, json);
  } else {
    // Sign-in shares its sessions with the hosted page, which the Functions emulator serves.
    await route.continue({ url: request.url().replace(/demo-scene-\w+/, PROJECT_ID) });
  }
}

/** Returns the name of the function that `request` calls, or null for any other request. */
export function getCallableName(request) {
  const { port, pathname } = new URL(request.url());
  return Number(port) === PORTS.functions ? pathname.split('/').at(-1) : null;
}

/**
 * Applies a scene's `loading`, `failing`, `results` and `refusals` to the requests of `page`, and
 * passes the user's other calls to `callFunction(name, data)`.
 */
export async function routeRequests(page, faults, callFunction) {
  await page.route(`http://${LOOPBACK_HOST}:${PORTS.functions}/**`, (route) =>
    handleCallableRequest(route, faults, callFunction),
  );
  if (faults.loading.length === 0 && faults.failing.length === 0) return;
  await page.route(/\/Listen\/channel/, (route) => handleListenRequest(route, faults));
}
