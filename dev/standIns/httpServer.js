import { once } from 'node:events';

/** Resolves to the HTTP server of the Express `app` when it listens. */
export async function startHttpServer(app, { host, port }) {
  const server = app.listen(port, host);
  await once(server, 'listening');
  return server;
}

/** The middleware that lets the browser preview, which has another origin, read a response. */
export function allowAnyOrigin(request, response, next) {
  response.set('Access-Control-Allow-Origin', '*');
  next();
}
