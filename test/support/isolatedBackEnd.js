import express from 'express';
import { decodeJwt } from 'jose';
import { runCallable } from '../../dev/backEnd/runCallable.js';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/environment.js';
import { startHttpServer } from '../../dev/standIns/httpServer.js';
import { createBackEnd, createProjectId } from './createBackEnd.js';

/**
 * Starts a back end with a Firestore project of its own and the real callables on a free port. No
 * trigger fires in it. After each write the emulator runs every listener of a project over all its
 * documents, so test files that share one project slow each other down.
 */
export async function startIsolatedBackEnd() {
  // The Auth emulator signs every client in to the main project.
  const backEnd = createBackEnd(createProjectId(), PROJECT_ID);

  const app = express().use(express.json({ limit: '10mb' }));
  app.post('/:projectId/:region/:name', async (request, response) => {
    const idToken = request.get('Authorization')?.replace('Bearer ', '');
    const userId = idToken ? decodeJwt(idToken).sub : null;
    const callable = backEnd.functions[request.params.name];
    const { status, json } = await runCallable(callable, userId, request.body.data);
    response.status(status).json(json);
  });
  const server = await startHttpServer(app, { host: LOOPBACK_HOST, port: 0 });

  return {
    ...backEnd,
    functionsPort: server.address().port,
    stopServer: () => server.close().closeAllConnections(),
  };
}
