import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { bggIdSchema, createTextSchema } from './fields.js';

const MIN_GAME_QUERY_LENGTH = 2;

export const searchGamesSchema = z.object({
  query: createTextSchema({ min: MIN_GAME_QUERY_LENGTH, max: LIMITS.nameLength }),
});

export const getGameDetailsSchema = z.object({ bggId: bggIdSchema });
