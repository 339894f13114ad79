import { BGG_STAND_IN_CONFIG } from '../../dev/standIns/bggConfig.js';
import { startBggServer } from '../../dev/standIns/bggServer.js';
import { setBggMode } from './bggMode.js';

/** Starts a stand-in that no other test uses. `requestUrls` records its API requests. */
export async function startPrivateBggServer() {
  const server = await startBggServer({ port: 0 });
  const { address, port } = server.address();
  const origin = `http://${address}:${port}`;
  const requestUrls = [];
  server.on('request', ({ url }) => {
    if (url.startsWith('/xmlapi2/')) requestUrls.push(new URL(url, origin));
  });
  return {
    config: { ...BGG_STAND_IN_CONFIG, baseUrl: `${origin}/xmlapi2/`, retryDelayMs: 1 },
    requestUrls,
    setMode: (mode) => setBggMode(mode, { origin }),
    stopServer: () => server.close().closeAllConnections(),
  };
}
