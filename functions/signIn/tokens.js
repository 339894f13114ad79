import { createHash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('hex');
}

export function computeHash(text) {
  return createHash('sha256').update(text).digest('hex');
}
