import { once } from 'node:events';
import { createServer } from 'node:net';
import { assertPortsFree, findExecutable } from '../../dev/cli/prerequisites.js';

test('names a port that is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();

  const assertion = assertPortsFree({ firestore: port }).finally(() => server.close());

  await expect(assertion).rejects.toThrow(`port ${port} (firestore) is in use`);
});

test('names a missing executable and says how to install it', () => {
  expect(() => findExecutable(['no-such-tool'], 'Install it.')).toThrow(
    'no-such-tool is not on the PATH. Install it.',
  );
});
