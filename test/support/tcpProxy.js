import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/environment.js';

/**
 * Starts a proxy on a free port in front of the emulator at `targetPort`. Its modes:
 * - "online" forwards both ways;
 * - "offline" resets every connection;
 * - "stalled" accepts connections and forwards nothing, like Wi-Fi that reaches nothing;
 * - "replies-lost" forwards requests and discards replies.
 */
export async function startTcpProxy(targetPort) {
  const sockets = new Set();
  let mode = 'online';

  function forwardData(source, destination, isForwarding) {
    sockets.add(source);
    source.on('data', (chunk) => isForwarding() && destination.write(chunk));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroySoon();
    });
  }

  const server = createServer((client) => {
    if (mode === 'offline') return client.resetAndDestroy();
    const target = connect(targetPort, LOOPBACK_HOST);
    forwardData(client, target, () => mode === 'online' || mode === 'replies-lost');
    forwardData(target, client, () => mode === 'online');
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function destroySockets() {
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    port: server.address().port,
    setMode(nextMode) {
      // A stream that has lost bytes cannot continue.
      if (nextMode === 'offline' || (nextMode === 'online' && mode !== 'online')) destroySockets();
      mode = nextMode;
    },
    stopProxy() {
      destroySockets();
      server.close();
    },
  };
}
