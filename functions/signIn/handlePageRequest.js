import { logger } from 'firebase-functions/logger';
import isPlainObject from 'lodash/isPlainObject.js';
import pickBy from 'lodash/pickBy.js';
import { getClientAddress } from './clientAddress.js';
import { DELETION_ROUTES } from './deletionRoutes.js';
import { FONT_PATH, sendFont } from './font.js';
import { renderErrorPage, renderPoliciesPage } from './pages/informationPages.js';
import { SIGN_IN_ROUTES } from './signInRoutes.js';

const MAX_PARAM_LENGTH = 8192;

const RESPONSE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; base-uri 'none'; frame-ancestors 'none'",
};

function showPolicies(dependencies, { config }) {
  return { page: renderPoliciesPage(config) };
}

// A handler is `(dependencies, { config, params, ipAddress })` and returns `{ status?, page }`.
// A route with a `provider` exists only when that provider is configured.
const ROUTES = [
  ...SIGN_IN_ROUTES,
  ...DELETION_ROUTES,
  { method: 'GET', path: '/policies', handler: showPolicies },
];

function getParams(request) {
  const params = request.method === 'POST' ? request.body : request.query;
  // A body that is not a form is a string or Buffer, of which `pickBy` would visit every index.
  if (!isPlainObject(params)) return {};
  return pickBy(params, (value) => typeof value === 'string' && value.length <= MAX_PARAM_LENGTH);
}

async function routeRequest(dependencies, config, request) {
  const route = ROUTES.find(
    ({ method, path }) => method === request.method && path === request.path,
  );
  if (!route || (route.provider && !config[route.provider])) {
    return { status: 404, page: renderErrorPage(config, 'This page doesn’t exist') };
  }
  try {
    return await route.handler(dependencies, {
      config,
      params: getParams(request),
      ipAddress: getClientAddress(request),
    });
  } catch (error) {
    logger.error(`${route.method} ${route.path} failed`, error);
    return { status: 500, page: renderErrorPage(config, 'Something went wrong') };
  }
}

export async function handlePageRequest(dependencies, request, response) {
  if (request.path === FONT_PATH) {
    await sendFont(response);
    return;
  }
  const config = dependencies.getSignInConfig();
  const { status = 200, page } = await routeRequest(dependencies, config, request);
  response.status(status).set(RESPONSE_HEADERS).send(String(page));
}
