import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SIGN_IN_RETURN_URL } from '../../../domain/signInLink.js';
import { buildUrl } from '../../../functions/signIn/urls.js';
import { EXPO_PORT, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../environment.js';
import { listEmailLinks } from './emailLinks.js';
import { renderInboxPage } from './pages.js';
import { createProviderRoutes } from './providers.js';

const PREVIEW_RETURN_URL = `http://localhost:${EXPO_PORT}/sign-in`;

async function showInbox() {
  return { page: renderInboxPage(await listEmailLinks(PROJECT_ID)) };
}

// The hosted page has one fixed return URL, and one back end serves phones and the browser preview.
function redirectToApp(params, request) {
  const isPhone = /Android|iPhone|iPad/.test(request.headers['user-agent']);
  return { redirectUrl: buildUrl(isPhone ? SIGN_IN_RETURN_URL : PREVIEW_RETURN_URL, params) };
}

function sendReply(response, { status = 200, page, json, redirectUrl }) {
  if (redirectUrl) return response.writeHead(303, { Location: redirectUrl }).end();
  const contentType = json ? 'application/json' : 'text/html; charset=utf-8';
  response.writeHead(status, { 'Content-Type': contentType });
  return response.end(json ? JSON.stringify(json) : String(page));
}

/**
 * Starts a stand-in for Google's and Apple's OAuth endpoints, and resolves to the listening server.
 * `GET /inbox` shows the e-mail links, and `GET /apple/revoked` lists the revoked refresh tokens.
 */
export async function startIdentityServer({ host = LOOPBACK_HOST, port = PORTS.identity } = {}) {
  const routes = {
    ...createProviderRoutes(),
    'GET /inbox': showInbox,
    'GET /return': redirectToApp,
  };

  async function routeRequest(request) {
    const { pathname, search } = new URL(request.url, 'http://localhost');
    const handleRoute = routes[`${request.method} ${pathname}`];
    if (!handleRoute) return { status: 404, json: { error: `no route for ${pathname}` } };
    const params = new URLSearchParams(request.method === 'POST' ? await text(request) : search);
    return handleRoute(Object.fromEntries(params), request);
  }

  const server = createServer(async (request, response) => {
    const reply = await routeRequest(request).catch((error) => ({
      status: 500,
      json: { error: error.message },
    }));
    sendReply(response, reply);
  });
  await once(server.listen(port, host), 'listening');
  return server;
}
