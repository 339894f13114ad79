import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { LOOPBACK_HOST, PORTS } from '../environment.js';
import { BGG_STAND_IN_CONFIG } from './bggConfig.js';
import { renderCoverSvg, renderSearchXml, renderThingXml } from './bggResponses.js';
import { allowAnyOrigin, startHttpServer } from './httpServer.js';

const MODES = ['normal', 'slow', 'throttled', 'down'];
const MAX_ID_COUNT = 20;
const SLOW_DELAY_MS = 8000;
const RATE_LIMIT_XML = '<error><message>Rate limit exceeded.</message></error>';

function parseBggIds(query) {
  return query.id?.split(',').map(Number) ?? [];
}

function sendCover({ params, path }, response) {
  const svg = renderCoverSvg(Number(params.bggId));
  if (svg) response.type('svg').send(svg);
  else response.status(404).type('text').send(`no cover at ${path}`);
}

function requireToken(request, response, next) {
  if (request.get('Authorization') === `Bearer ${BGG_STAND_IN_CONFIG.token}`) next();
  else response.status(401).type('text').send('Unauthorized.');
}

function sendSearchResults({ query }, response) {
  response.type('text/xml').send(renderSearchXml(query.query ?? '', query.exact === '1'));
}

/**
 * Starts a stand-in for the BoardGameGeek XML API2, and resolves to the listening server.
 * `publicHost` is the host in cover URLs.
 *
 * `POST /mode?name=down` switches it to one of `MODES`. With `&id=13`, the mode applies only to
 * requests for that game, so that tests can share one server.
 */
export function startBggServer({
  host = LOOPBACK_HOST,
  publicHost = LOOPBACK_HOST,
  port = PORTS.bgg,
} = {}) {
  let defaultMode = 'normal';
  const modesByBggId = new Map();

  function setMode({ query }, response) {
    const mode = query.name;
    response.type('text');
    if (!MODES.includes(mode)) {
      return response.status(400).send(`name must be one of ${MODES.join(', ')}, received ${mode}`);
    }
    const bggIds = parseBggIds(query);
    if (bggIds.length === 0) defaultMode = mode;
    for (const bggId of bggIds) modesByBggId.set(bggId, mode);
    return response.send(mode);
  }

  async function applyMode({ query, socket }, response, next) {
    const modes = [defaultMode, ...parseBggIds(query).map((bggId) => modesByBggId.get(bggId))];
    if (modes.includes('down')) return socket.destroy();
    if (modes.includes('throttled'))
      return response.status(429).type('text/xml').send(RATE_LIMIT_XML);
    if (modes.includes('slow')) await delay(SLOW_DELAY_MS, undefined, { ref: false });
    return next();
  }

  function sendThings({ query, socket }, response) {
    const bggIds = parseBggIds(query);
    if (bggIds.length > MAX_ID_COUNT) {
      return response.status(400).type('text').send(`Cannot load more than ${MAX_ID_COUNT} items`);
    }
    const coverOrigin = `http://${publicHost}:${socket.localPort}`;
    return response.type('text/xml').send(renderThingXml(bggIds, coverOrigin));
  }

  const app = express()
    .get('/covers/:bggId.svg', allowAnyOrigin, sendCover)
    .get('/xmlapi2/search', applyMode, requireToken, sendSearchResults)
    .get('/xmlapi2/thing', applyMode, requireToken, sendThings)
    .post('/mode', setMode);
  return startHttpServer(app, { host, port });
}
