import { z } from 'zod';
import { isTimezone } from '../time.js';
import { booleanSchema, createPatternSchema, nameSchema } from './fields.js';

const tokenSchema = createPatternSchema(
  /^[\w:.-]{1,4096}$/,
  'must be an APNs or FCM token of 1 to 4096 characters',
);

export const registerDeviceSchema = z.object({
  token: tokenSchema,
  platform: z.enum(['ios', 'android'], { error: 'must be "ios" or "android"' }),
  uses24HourClock: booleanSchema,
  // A zone that is newer than the server's database must not prevent registration.
  timezone: nameSchema.nullish().transform((name) => (name && isTimezone(name) ? name : null)),
});

export const unregisterDeviceSchema = z.object({ token: tokenSchema });

export const listUpcomingGamesSchema = z.object({});
