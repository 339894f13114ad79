import { BGG_STAND_IN_CONFIG, BGG_STAND_IN_ORIGIN } from '../../dev/standIns/bggConfig.js';
import { startBggServer } from '../../dev/standIns/bggServer.js';

/** Switches the stand-in at `origin` to `mode`, only for the game `bggId` if that is given. */
export async function setBggMode(mode, { bggId, origin = BGG_STAND_IN_ORIGIN } = {}) {
  const params = new URLSearchParams({ name: mode, ...(bggId && { id: bggId }) });
  const response = await fetch(`${origin}/mode?${params}`, { method: 'POST' });
  if (!response.ok) throw new Error(await response.text());
}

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
