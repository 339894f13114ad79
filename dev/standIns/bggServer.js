import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { LOOPBACK_HOST, PORTS } from '../environment.js';
import { BGG_STAND_IN_CONFIG } from './bggConfig.js';
import { renderCoverSvg, renderSearchXml, renderThingXml } from './bggResponses.js';

const MODES = ['normal', 'slow', 'throttled', 'down'];
const MAX_ID_COUNT = 20;
const SLOW_DELAY_MS = 8000;
const RATE_LIMIT_XML = '<error><message>Rate limit exceeded.</message></error>';

function sendResponse(response, status, contentType, body) {
  response.writeHead(status, { 'Content-Type': contentType, 'Access-Control-Allow-Origin': '*' });
  response.end(body);
}

function sendText(response, status, text) {
  sendResponse(response, status, 'text/plain', text);
}

function sendXml(response, status, xml) {
  sendResponse(response, status, 'text/xml; charset=utf-8', xml);
}

function sendCover(response, pathname) {
  const svg = renderCoverSvg(Number.parseInt(pathname.split('/').at(-1), 10));
  if (svg) sendResponse(response, 200, 'image/svg+xml', svg);
  else sendText(response, 404, `no cover at ${pathname}`);
}

function parseBggIds(searchParams) {
  return searchParams.get('id')?.split(',').map(Number) ?? [];
}

/**
 * Starts a stand-in for the BoardGameGeek XML API2, and resolves to the listening server.
 * `publicHost` is the host in cover URLs.
 *
 * `POST /mode?name=down` switches it to one of `MODES`. With `&id=13`, the mode applies only to
 * requests for that game, so that tests can share one server.
 */
export async function startBggServer({
  host = LOOPBACK_HOST,
  publicHost = LOOPBACK_HOST,
  port = PORTS.bgg,
} = {}) {
  let defaultMode = 'normal';
  const modesByBggId = new Map();

  function handleModeRequest(response, searchParams) {
    const mode = searchParams.get('name');
    if (!MODES.includes(mode)) {
      return sendText(response, 400, `name must be one of ${MODES.join(', ')}, received ${mode}`);
    }
    const bggIds = parseBggIds(searchParams);
    if (bggIds.length === 0) defaultMode = mode;
    for (const bggId of bggIds) modesByBggId.set(bggId, mode);
    return sendText(response, 200, mode);
  }

  async function handleApiRequest(request, response, { pathname, searchParams }) {
    const bggIds = parseBggIds(searchParams);
    const modes = [defaultMode, ...bggIds.map((bggId) => modesByBggId.get(bggId))];
    if (modes.includes('down')) return request.socket.destroy();
    if (modes.includes('throttled')) return sendXml(response, 429, RATE_LIMIT_XML);
    if (modes.includes('slow')) await delay(SLOW_DELAY_MS, undefined, { ref: false });

    if (request.headers.authorization !== `Bearer ${BGG_STAND_IN_CONFIG.token}`) {
      return sendText(response, 401, 'Unauthorized.');
    }
    if (pathname === '/xmlapi2/search') {
      const isExact = searchParams.get('exact') === '1';
      return sendXml(response, 200, renderSearchXml(searchParams.get('query') ?? '', isExact));
    }
    if (bggIds.length > MAX_ID_COUNT) {
      return sendText(response, 400, `Cannot load more than ${MAX_ID_COUNT} items`);
    }
    const coverOrigin = `http://${publicHost}:${request.socket.localPort}`;
    return sendXml(response, 200, renderThingXml(bggIds, coverOrigin));
  }

  function handleRequest(request, response) {
    const url = new URL(request.url, 'http://localhost');
    if (url.pathname.startsWith('/covers/')) return sendCover(response, url.pathname);
    if (request.method === 'POST' && url.pathname === '/mode') {
      return handleModeRequest(response, url.searchParams);
    }
    if (['/xmlapi2/search', '/xmlapi2/thing'].includes(url.pathname)) {
      return handleApiRequest(request, response, url);
    }
    return sendText(response, 404, `no route for ${url.pathname}`);
  }

  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');
  return server;
}
