import { z } from 'zod';
import { clientIdSchema, createPatternSchema } from './fields.js';

const EMAIL_ERROR = 'must be an e-mail address of at most 254 characters';

export const signInTokenSchema = createPatternSchema(
  /^[0-9a-f]{64}$/,
  'must be 64 hexadecimal digits',
);

export const emailSchema = z
  .string({ error: EMAIL_ERROR })
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_ERROR })
  .regex(z.regexes.html5Email, { error: EMAIL_ERROR })
  // The HTML pattern, like the browser, accepts a host without a dot, as in "sam@gmail".
  .regex(/@.+\./, { error: EMAIL_ERROR });

export const startSignInSchema = z.object({ installationId: clientIdSchema });

export const finishSignInSchema = z.object({
  sessionId: signInTokenSchema,
  authorizationCode: signInTokenSchema,
  codeVerifier: signInTokenSchema,
});
