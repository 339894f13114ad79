import { LOOPBACK_HOST, PORTS } from '../../environment.js';

/**
 * Returns the Auth emulator's unused sign-in links, newest first. Each `url` is the target of the
 * emulator's redirect, because the emulator's own link names a host that a phone cannot reach.
 */
export async function listEmailLinks(projectId) {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${projectId}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  return oobCodes
    .filter(({ requestType }) => requestType === 'EMAIL_SIGNIN')
    .map(({ email, oobCode, oobLink }) => {
      const url = new URL(new URL(oobLink).searchParams.get('continueUrl'));
      url.searchParams.set('oobCode', oobCode);
      return { email, url: url.href };
    })
    .reverse();
}
