import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { getGameDetailsSchema, searchGamesSchema } from '../../domain/schemas/game.js';
import { defineCallable } from '../shared/callable.js';
import { getGameDetails } from './getGameDetails.js';
import { processGameRequests, WORKER_TIMEOUT_SECONDS } from './processGameRequests.js';
import { searchGames } from './searchGames.js';

export function createGameFunctions(dependencies) {
  const options = { secrets: dependencies.secrets.bgg };
  const workerOptions = { ...options, timeoutSeconds: WORKER_TIMEOUT_SECONDS };
  return {
    searchGames: defineCallable(dependencies, searchGamesSchema, searchGames, options),
    getGameDetails: defineCallable(dependencies, getGameDetailsSchema, getGameDetails, options),
    fetchRequestedGames: onDocumentCreated(
      { ...workerOptions, document: 'gameRequests/{bggId}' },
      () => processGameRequests(dependencies),
    ),
    retryGameRequests: onSchedule({ ...workerOptions, schedule: 'every 1 minutes' }, () =>
      processGameRequests(dependencies),
    ),
  };
}
