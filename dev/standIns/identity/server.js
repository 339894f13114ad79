import express from 'express';
import { SIGN_IN_RETURN_URL } from '../../../domain/signInLink.js';
import { buildUrl } from '../../../functions/signIn/urls.js';
import { EXPO_PORT, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../environment.js';
import { startHttpServer } from '../httpServer.js';
import { listEmailLinks } from './emailLinks.js';
import { renderInboxPage } from './pages.js';
import { createProviderRouter } from './providers.js';

const PREVIEW_RETURN_URL = `http://localhost:${EXPO_PORT}/sign-in`;

async function sendInbox(request, response) {
  response.send(String(renderInboxPage(await listEmailLinks(PROJECT_ID))));
}

// The hosted page has one fixed return URL, and one back end serves phones and the browser preview.
function redirectToApp(request, response) {
  const isPhone = /Android|iPhone|iPad/.test(request.get('User-Agent'));
  response.redirect(
    303,
    buildUrl(isPhone ? SIGN_IN_RETURN_URL : PREVIEW_RETURN_URL, request.query),
  );
}

/**
 * Starts a stand-in for Google's and Apple's OAuth endpoints, and resolves to the listening server.
 * `GET /inbox` shows the e-mail links, and `GET /apple/revoked` lists the revoked refresh tokens.
 */
export function startIdentityServer({ host = LOOPBACK_HOST, port = PORTS.identity } = {}) {
  const app = express()
    .use(createProviderRouter())
    .get('/inbox', sendInbox)
    .get('/return', redirectToApp);
  return startHttpServer(app, { host, port });
}
