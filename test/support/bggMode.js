import { BGG_STAND_IN_ORIGIN } from '../../dev/standIns/bggConfig.js';

/** Switches the stand-in at `origin` to `mode`, only for the game `bggId` if that is given. */
export async function setBggMode(mode, { bggId, origin = BGG_STAND_IN_ORIGIN } = {}) {
  const params = new URLSearchParams({ name: mode, ...(bggId && { id: bggId }) });
  const response = await fetch(`${origin}/mode?${params}`, { method: 'POST' });
  if (!response.ok) throw new Error(await response.text());
}
