import { networkInterfaces } from 'node:os';
import { CommandError } from './CommandError.js';

/** Returns this computer's address on the local network. Expo reads the same override. */
export function findLanAddress() {
  const lanAddress =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!lanAddress) throw new CommandError('--lan found no network interface with an IPv4 address.');
  return lanAddress;
}
